import { use, useEffect, useRef, type ReactElement } from "react";
import { Keyboard, Pressable, TextInput } from "react-native";

import {
  MIN_TOUCH_SIZE,
  MIN_FIGURE_FONT_SIZE,
  MONO_GLYPH_WIDTH,
  TEXT_STYLES,
  type ColorName,
} from "@/config/design-tokens";
import { showErrorToast } from "@/core/feedback/toast";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { useColors } from "@/shared/theme/use-colors";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import type { FieldEditor } from "./field-editor";
import { RevealFieldContext } from "./field-viewport";
import { NUMBER_EDITOR } from "./number-editor";
import { focusField, useNumberPadStore } from "./number-pad-store";
import { readNativeEdit } from "./read-native-edit";
import { PAD_COMMANDS, readPastedText, usePadTarget, type FieldBinding } from "./use-pad-target";

const CARET_WIDTH = 4;

export interface NumberInputProps extends FieldBinding {
  /** The spoken name. */
  readonly label: string;
  /** A constant: a new identity reconnects the pad. */
  readonly editor?: FieldEditor;
  /** Shown in place of the editor's formatting, as for a solved result. */
  readonly displayText?: string;
  readonly placeholder?: string;
  /** A unit after the value, such as "%". */
  readonly suffix?: string;
  readonly hint?: string;
  readonly variant?: "fieldFigure" | "smallFigure" | "mainFigure";
  readonly color?: ColorName;
  readonly align?: "left" | "right";
}

/**
 * A real `TextInput` that opens the app's number pad in place of the system keyboard. It fills its
 * container, and its text shrinks to fit, then scrolls sideways.
 */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { id, value, editor = NUMBER_EDITOR, suffix = "", color = "text" } = props;
  const colors = useColors();
  const numberFormat = useNumberFormat();
  const inputRef = useRef<TextInput>(null);
  const isFocusEventExpected = useRef(false);
  const revealField = use(RevealFieldContext);
  const { isActive, isSelected } = usePadTarget(editor, props);
  const text = props.displayText ?? editor.format(value, numberFormat);

  useEffect(() => {
    if (!isActive) return;
    const input = inputRef.current;
    // Android leaves the system keyboard open when focus moves here from a text field.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    isFocusEventExpected.current = !input?.isFocused();
    input?.focus();
    revealField(input);
    return () => {
      revealField(null);
      input?.blur();
    };
  }, [isActive, revealField]);

  // The event of our own `focus()` call can arrive after Next or Done has moved on.
  function handleFocus(): void {
    if (isFocusEventExpected.current) isFocusEventExpected.current = false;
    else focusField(id);
  }

  function handleChangeText(reportedText: string): void {
    const { target } = useNumberPadStore.getState();
    const retainedText = isSelected ? "" : text;
    const edit = readNativeEdit(retainedText, reportedText, editor, numberFormat.separator);
    if (!isActive || edit.kind === "replace") {
      const nextValue = reportedText === "" ? "" : readPastedText(editor, "", reportedText);
      if (nextValue !== null) props.onChange(nextValue);
    } else if (edit.kind === "key") target?.pressKey(edit.keyId);
    else if (edit.kind === "paste") target?.pasteText(edit.text);
    else showErrorToast(edit.message);
  }

  const textStyle = TEXT_STYLES[props.variant ?? "fieldFigure"];
  const [width, handleLayout] = useMeasuredWidth();
  const preferredSize = textStyle.fontSize * useFontScale();
  const fittingSize =
    ((width ?? Infinity) - CARET_WIDTH) /
    (Math.max(1, text.length + suffix.length) * MONO_GLYPH_WIDTH);
  const fontSize = Math.max(MIN_FIGURE_FONT_SIZE, Math.floor(Math.min(preferredSize, fittingSize)));

  return (
    <Pressable
      accessible={false}
      onPress={() => focusField(id)}
      onLayout={handleLayout}
      style={{ flexGrow: 1, flexDirection: "row" }}
    >
      {/* On Android a right-aligned input keeps every drag, so only the active one takes touches. */}
      <Row flexGrow={1} pointerEvents={isActive ? "auto" : "none"}>
        <TextInput
          ref={inputRef}
          accessibilityLabel={props.label}
          accessibilityHint={props.hint}
          value={text}
          placeholder={props.placeholder}
          placeholderTextColor={colors.textSecondary}
          selection={
            isActive ? { start: isSelected ? 0 : text.length, end: text.length } : undefined
          }
          selectionColor={colors.selection}
          cursorColor={colors.primary}
          showSoftInputOnFocus={false}
          disableKeyboardShortcuts
          allowFontScaling={false}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          submitBehavior="submit"
          onFocus={handleFocus}
          onChangeText={handleChangeText}
          onSubmitEditing={() => useNumberPadStore.getState().target?.pressKey(PAD_COMMANDS.action)}
          style={{
            flexGrow: 1,
            width: 0,
            minHeight: MIN_TOUCH_SIZE,
            padding: 0,
            outlineWidth: 0,
            outlineStyle: "solid",
            textAlign: props.align ?? "right",
            color: colors[color],
            fontFamily: text === "" ? TEXT_STYLES.body.fontFamily : textStyle.fontFamily,
            fontSize: text === "" ? Math.min(fontSize, preferredSize * 0.88) : fontSize,
          }}
        />
        {suffix !== "" && text !== "" && (
          <Text
            variant="fieldFigure"
            fontSize={fontSize}
            lineHeight={Math.ceil(fontSize * 1.3)}
            color={`$${color}`}
            allowFontScaling={false}
            aria-hidden
          >
            {suffix}
          </Text>
        )}
      </Row>
    </Pressable>
  );
}
