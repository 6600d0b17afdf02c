import { type ReactElement, type ReactNode, type Ref, useMemo, useRef, useState } from "react";
import type { FlatList } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedScrollHandler } from "react-native-reanimated";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useShallow } from "zustand/react/shallow";

import { SPACING } from "@/config/design-tokens";
import { useDraft } from "@/features/cash-flow/draft-store";
import { moveRow } from "@/features/cash-flow/row-actions";
import { Column } from "@/shared/components/layout";
import { useResultReveal } from "@/shared/components/result-reveal";
import { LIST_CONTENT_STYLE } from "@/shared/components/scroll-content";
import { type FieldScrollProps, FieldViewport } from "@/shared/forms/field-viewport";

import { EditorFooter } from "./editor-footer";
import { EditorHeader } from "./editor-header";
import { FlowRow } from "./flow-row";
import { RowOptionsSheet } from "./row-options-sheet";

/** In points. A shorter movement is a tap or a long press, which the drag gesture must not cancel. */
const DRAG_ACTIVATION_DISTANCE = 10;
const INITIAL_ROW_COUNT = 14;
/** In viewport heights: one above and one below the visible rows. */
const WINDOW_SIZE = 3;
/** The dragged row stays opaque, so that the row beneath does not show through its figures. */
const DRAGGED_ROW_ANIMATIONS = { opacity: 1 };

interface FlowEditorProps {
  /** Scrolls with the list, above the form. */
  readonly result?: ReactNode;
  /** Scrolls with the list, below the form. */
  readonly details?: ReactNode;
}

/** The form as one virtualized list, whose rows can be dragged. */
export function FlowEditor(props: FlowEditorProps): ReactElement {
  const listRef = useRef<FlatList<number>>(null);
  const scrollToOffset = (offset: number): void => listRef.current?.scrollToOffset({ offset });
  useResultReveal(() => {
    if (props.result) scrollToOffset(0);
  });
  return (
    <FieldViewport scrollToOffset={scrollToOffset}>
      {(scrollProps) => <FlowList {...props} scrollProps={scrollProps} listRef={listRef} />}
    </FieldViewport>
  );
}

interface FlowListProps extends FlowEditorProps {
  readonly scrollProps: FieldScrollProps;
  readonly listRef: Ref<FlatList<number>>;
}

function FlowList({ result, details, scrollProps, listRef }: FlowListProps): ReactElement {
  const rowIds = useDraft(useShallow(({ fields }) => fields.rows.map((row) => row.id)));
  const [optionsRowIndex, setOptionsRowIndex] = useState<number | null>(null);
  const { onScroll, keyboardShouldPersistTaps } = scrollProps;
  // The list accepts only a Reanimated scroll handler.
  const scrollHandler = useAnimatedScrollHandler(({ contentOffset }) =>
    scheduleOnRN(onScroll, { nativeEvent: { contentOffset } }),
  );
  // The inset leaves the left edge to the system's Back swipe.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .hitSlop({ left: -SPACING.xxl }),
    [],
  );

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={rowIds}
        keyExtractor={String}
        renderItem={({ item, index }) => (
          <FlowRow
            rowId={item}
            index={index}
            isLast={index === rowIds.length - 1}
            onOpenOptions={setOptionsRowIndex}
          />
        )}
        ListHeaderComponent={
          <Column gap="$md">
            {result}
            <EditorHeader />
          </Column>
        }
        ListFooterComponent={
          <Column gap="$md">
            <EditorFooter />
            {details}
          </Column>
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={LIST_CONTENT_STYLE}
        keyboardShouldPersistTaps={keyboardShouldPersistTaps}
        cellAnimations={DRAGGED_ROW_ANIMATIONS}
        panGesture={panGesture}
        onScroll={scrollHandler}
        onReorder={({ from, to }) => moveRow(from, to)}
      />
      <RowOptionsSheet rowIndex={optionsRowIndex} onClose={() => setOptionsRowIndex(null)} />
    </>
  );
}
