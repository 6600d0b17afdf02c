import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "@/config/design-tokens";
import { dismissToast, useToastStore } from "@/core/feedback/toast";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { useIsAnySheetOpen } from "@/shared/components/sheet";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useIsNumberPadOpen } from "@/shared/forms/number-pad-store";

import { useBottomBarHeight } from "./navigation/tab-bar";

const BRIEF_DURATION_MS = 2500;
/** For a toast that the user must read in full or act on. */
const LONG_DURATION_MS = 7000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isNumberPadOpen = useIsNumberPadOpen();
  const bottomBarHeight = useBottomBarHeight();
  const isAnySheetOpen = useIsAnySheetOpen();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone !== "error" && toast.action === undefined;
    const timer = setTimeout(dismissToast, isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const { message, tone, action } = toast;
  const bottom = SPACING.sm + (isNumberPadOpen ? 0 : bottomBarHeight);
  const position = isAnySheetOpen ? { top: insets.top + SPACING.sm } : { bottom };

  return (
    <Column
      position="absolute"
      left="$lg"
      right="$lg"
      {...position}
      alignItems="center"
      pointerEvents="box-none"
    >
      {/* Touches pass through a toast without an action, so it never blocks a key. */}
      <Row
        pointerEvents={action ? "auto" : "none"}
        width={action ? "100%" : undefined}
        maxWidth={MAX_CONTENT_WIDTH}
        gap="$sm"
        paddingLeft="$lg"
        paddingRight={action ? "$xs" : "$lg"}
        borderRadius="$card"
        backgroundColor="$text"
      >
        {tone === "error" && <Icon name="alert-circle-outline" size={20} color="background" />}
        <Text role="alert" color="$background" flexShrink={1} flexGrow={1} paddingVertical="$md">
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            style={{ paddingHorizontal: SPACING.md }}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="$inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Column>
  );
}
