import {
  createContext,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { MOTION, SPACING } from "@/config/design-tokens";

/** Room for the rest of the field's row and an error under it. */
const REVEAL_MARGIN = SPACING.xl;

type Measurable = Pick<View, "measureInWindow">;

/** Tells the viewport which input is active; `null` when it no longer is. */
export const RevealFieldContext = createContext<(input: Measurable | null) => void>(() => {});

interface ScrollEvent {
  readonly nativeEvent: { readonly contentOffset: { readonly y: number } };
}

export interface FieldScrollProps {
  readonly onScroll: (event: ScrollEvent) => void;
  readonly scrollEventThrottle: number;
  readonly keyboardShouldPersistTaps: "always";
}

interface FieldViewportProps {
  readonly scrollToOffset: (offset: number) => void;
  /** Renders one scroll view or list, with these props spread on it. */
  readonly children: (scrollProps: FieldScrollProps) => ReactNode;
}

/** Scrolls the active field into view when it is focused and when the pad shrinks the viewport. */
export function FieldViewport({ scrollToOffset, children }: FieldViewportProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const activeInput = useRef<Measurable | null>(null);
  const scrollOffset = useRef(0);
  const scrollTo = useRef(scrollToOffset);
  useLayoutEffect(() => {
    scrollTo.current = scrollToOffset;
  });

  const revealActiveInput = useCallback(() => {
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      activeInput.current?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const overflowBelow = inputTop + inputHeight + REVEAL_MARGIN - viewportTop - viewportHeight;
        const overflowAbove = viewportTop + REVEAL_MARGIN - inputTop;
        if (overflowBelow > 0) scrollTo.current(scrollOffset.current + overflowBelow);
        else if (overflowAbove > 0)
          scrollTo.current(Math.max(0, scrollOffset.current - overflowAbove));
      });
    });
  }, []);

  const setActiveInput = useCallback(
    (input: Measurable | null) => {
      activeInput.current = input;
      revealActiveInput();
    },
    [revealActiveInput],
  );

  // A sheet keeps moving after the pad opens, so the position is checked again once it rests.
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settleTimer.current), []);
  function handleLayout(): void {
    revealActiveInput();
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(revealActiveInput, MOTION.standardMs);
  }

  const handleScroll = useCallback((event: ScrollEvent) => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }, []);

  return (
    <RevealFieldContext value={setActiveInput}>
      <View ref={viewportRef} collapsable={false} onLayout={handleLayout} style={{ flex: 1 }}>
        {/* eslint-disable-next-line react-hooks/refs -- handleScroll runs on scroll, not during render. */}
        {children({
          onScroll: handleScroll,
          scrollEventThrottle: 16,
          keyboardShouldPersistTaps: "always",
        })}
      </View>
    </RevealFieldContext>
  );
}
