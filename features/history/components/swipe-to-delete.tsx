import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

const ACTION_WIDTH = 88;
/** A rightward drag moves a row only past this distance, so the edge's Back gesture starts first. */
const BACK_GESTURE_OFFSET = 40;

interface SwipeToDeleteProps {
  /** The list recycles rows; a row that receives another id closes. */
  readonly itemId: string;
  readonly onOpen: (row: SwipeableMethods | null) => void;
  readonly onDelete: () => void;
  /** Must offer deletion as an accessibility action, since screen readers skip the button. */
  readonly children: ReactNode;
}

export function SwipeToDelete({
  itemId,
  onOpen,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={BACK_GESTURE_OFFSET}
      onSwipeableOpenStartDrag={() => onOpen(swipeableRef.current)}
      renderRightActions={() => (
        <Row aria-hidden alignItems="stretch" backgroundColor="$error">
          <Touchable accessibilityLabel="Delete" onPress={onDelete} style={{ width: ACTION_WIDTH }}>
            <Text
              variant="bodyStrong"
              color="$onPrimary"
              textAlign="center"
              maxFontSizeMultiplier={1.4}
            >
              Delete
            </Text>
          </Touchable>
        </Row>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
