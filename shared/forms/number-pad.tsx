import { useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/config/design-tokens";
import { readClipboardText } from "@/core/device/clipboard";
import { useHardwareBack } from "@/core/navigation/use-hardware-back";
import { IconButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { Key, KEY_INSET, type KeyDefinition } from "@/shared/components/key";
import { Column, Row } from "@/shared/components/layout";
import { RegisterGrid } from "@/shared/components/register-grid";
import { Text } from "@/shared/components/text";
import { DECIMAL_MARKS } from "@/shared/format/separators";
import { getMemoryValue } from "@/stores/memory-store";
import { useSetting } from "@/stores/settings-store";

import type { FieldEditor } from "./field-editor";
import {
  closeNumberPad,
  useIsNumberPadOpen,
  useNumberPadStore,
  type PadTarget,
} from "./number-pad-store";
import { STANDARD_KEYS } from "./standard-keys";
import { PAD_COMMANDS } from "./use-pad-target";

const SHORT_WINDOW_HEIGHT = 720;
/** Fits "Clear" on a pad with seven columns. */
const MIN_COMMAND_KEY_WIDTH = 66;

type RegisterAction = "store" | "recall";

function getTarget(): PadTarget | null {
  return useNumberPadStore.getState().target;
}

function pressKey(keyId: string): void {
  getTarget()?.pressKey(keyId);
}

async function pasteClipboard(): Promise<void> {
  const text = await readClipboardText();
  getTarget()?.pasteText(text);
}

/** The app's own keyboard for number fields. The app mounts it once, under everything else. */
export function NumberPad(): ReactElement | null {
  const isOpen = useIsNumberPadOpen();
  useHardwareBack(isOpen, closeNumberPad);
  return isOpen ? <OpenNumberPad /> : null;
}

function OpenNumberPad(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyRows = useNumberPadStore((state) => state.target?.keyRows);
  const [registerAction, setRegisterAction] = useState<RegisterAction | null>(null);

  function selectRegister(index: number): void {
    setRegisterAction(null);
    const registerValue = getMemoryValue(index);
    if (registerAction === "store") getTarget()?.storeNumber(index);
    else if (registerValue !== null) getTarget()?.recallNumber(registerValue);
  }

  return (
    <Column
      backgroundColor="$background"
      borderTopWidth={1}
      borderColor="$outline"
      paddingBottom={Math.max(insets.bottom, SPACING.xs)}
      paddingLeft={insets.left + SPACING.sm - KEY_INSET}
      paddingRight={insets.right + SPACING.sm - KEY_INSET}
    >
      <Column width="100%" maxWidth={MAX_CONTENT_WIDTH} alignSelf="center">
        {registerAction === null ? (
          <>
            <Row gap="$sm" paddingLeft="$sm">
              <Chip
                label="RCL"
                accessibilityLabel="recall from memory"
                onPress={() => setRegisterAction("recall")}
              />
              <Chip
                label="STO"
                accessibilityLabel="store in memory"
                onPress={() => setRegisterAction("store")}
              />
              <Chip label="Paste" onPress={pasteClipboard} />
              <Column flex={1} />
              <IconButton
                icon="keyboard-close-outline"
                label="Hide number pad"
                onPress={closeNumberPad}
              />
            </Row>
            {keyRows && <PadKeys keyRows={keyRows} />}
          </>
        ) : (
          <Column paddingHorizontal={KEY_INSET} paddingBottom={KEY_INSET}>
            <Row paddingHorizontal="$xs">
              <Text variant="bodyStrong" flex={1}>
                {registerAction === "store" ? "Store in memory" : "Recall from memory"}
              </Text>
              <Chip label="Cancel" onPress={() => setRegisterAction(null)} />
            </Row>
            <RegisterGrid action={registerAction} onSelect={selectRegister} />
          </Column>
        )}
      </Column>
    </Column>
  );
}

function PadKeys({ keyRows }: Pick<FieldEditor, "keyRows">): ReactElement {
  const decimalMark = DECIMAL_MARKS[useSetting("separator")];
  const actionLabel = useNumberPadStore((state) => state.target?.actionLabel ?? "");
  const rowHeight = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 50 : 59;
  const commandKeys: KeyDefinition[] = [
    STANDARD_KEYS.backspace,
    { id: PAD_COMMANDS.clear, label: "Clear", tone: "function" },
    { id: PAD_COMMANDS.next, label: "Next", tone: "function" },
    { id: PAD_COMMANDS.action, label: actionLabel, tone: "action" },
  ];

  return (
    <Column testID="number-pad">
      {keyRows.map((keys, rowIndex) => (
        <Row key={rowIndex} height={rowHeight} alignItems="stretch">
          {keys.map((key) => (
            <Key
              key={key.id}
              {...key}
              label={key.id === STANDARD_KEYS.decimal.id ? decimalMark : key.label}
              onPress={pressKey}
            />
          ))}
          <Row flex={1} minWidth={MIN_COMMAND_KEY_WIDTH} alignItems="stretch">
            <Key {...commandKeys[rowIndex]} onPress={pressKey} />
          </Row>
        </Row>
      ))}
    </Column>
  );
}
