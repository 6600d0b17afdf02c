import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { memo, useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { MAX_CONTENT_WIDTH, MOTION, SPACING } from "@/config/design-tokens";
import { useHardwareBack } from "@/core/navigation/use-hardware-back";
import { FieldViewport } from "@/shared/forms/field-viewport";
import { closeNumberPad, useIsNumberPadOpen } from "@/shared/forms/number-pad-store";

import { IconButton } from "./button";
import { Column, Row } from "./layout";
import { Backdrop, Background, Handle, LockedBackdrop } from "./sheet-parts";
import { Text } from "./text";

/** Keeps the title of a tall sheet clear of a toast. */
const TOAST_CLEARANCE = 48;
const ANIMATION_CONFIG = { duration: MOTION.standardMs };

const useOpenSheetCount = create<number>(() => 0);

/** While a sheet is open, the app hides the screen behind it from screen readers. */
export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

interface SheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  /** While true, dragging and the backdrop do not dismiss the sheet; Close and Back still ask to. */
  readonly isLocked?: boolean;
  /** Mounted on each opening. Keep a form's state in a component inside the sheet. */
  readonly children: ReactNode;
}

/** A modal bottom sheet, as tall as its content. It rises above the number pad and the keyboard. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  // The portal host renders all sheets as siblings, so their keys must differ.
  const sheetId = useId();
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  const [completedClosingCount, setCompletedClosingCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }
  const isClosing = !isOpen && completedClosingCount < openingCount;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setCompletedClosingCount(openingCount), MOTION.standardMs);
    return () => clearTimeout(timer);
  }, [isClosing, openingCount]);

  useEffect(() => {
    if (!isOpen) return;
    dismissInput();
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      dismissInput();
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, [isOpen]);

  useHardwareBack(isOpen, props.onClose);

  if (!isOpen && !isClosing) return null;
  return (
    <Portal>
      <SheetFrame key={`${sheetId}-${openingCount}`} {...props} />
    </Portal>
  );
}

function dismissInput(): void {
  closeNumberPad();
  Keyboard.dismiss();
}

function SheetFrame(props: SheetProps): ReactElement {
  const { isOpen, onClose, isLocked = false } = props;
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState<number>();
  // Never 0: the library does not move a sheet to position 0 when its container shrinks.
  const topGap = useIsNumberPadOpen() ? SPACING.sm : TOAST_CLEARANCE;
  const maxHeight = containerHeight && containerHeight - insets.top - topGap;

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? "auto" : "none" }]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        maxDynamicContentSize={maxHeight}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!isLocked}
        onClose={() => isOpen && onClose()}
        backdropComponent={isLocked ? LockedBackdrop : Backdrop}
        style={{ marginHorizontal: sideMargin }}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <SheetContent {...props} />
      </BottomSheet>
    </View>
  );
}

/** Keeps its last content while the sheet slides out, when the owner has already cleared it. */
const SheetContent = memo(
  function SheetContent({ title, onClose, children }: SheetProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const bottomInset = useIsNumberPadOpen() ? 0 : bottom;
    const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
    // Not animated: each frame of the sheet's resize would restart the animation.
    const scrollToOffset = (y: number): void =>
      scrollViewRef.current?.scrollTo({ y, animated: false });
    return (
      <FieldViewport scrollToOffset={scrollToOffset}>
        {({ onScroll, keyboardShouldPersistTaps }) => (
          <BottomSheetScrollView
            ref={scrollViewRef}
            onScroll={onScroll}
            keyboardShouldPersistTaps={keyboardShouldPersistTaps}
          >
            <Row paddingLeft="$lg" paddingRight={6}>
              <Text variant="header" role="heading" flex={1}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </Row>
            <Column
              gap="$md"
              paddingHorizontal="$lg"
              paddingTop="$xs"
              paddingBottom={bottomInset + SPACING.lg}
            >
              {children}
            </Column>
          </BottomSheetScrollView>
        )}
      </FieldViewport>
    );
  },
  (_previous, next) => !next.isOpen,
);
