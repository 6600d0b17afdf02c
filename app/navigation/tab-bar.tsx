import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, Platform, type LayoutChangeEvent } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { create } from "zustand";

import { AdBanner } from "@/app/ad-banner";
import { MAX_CONTENT_WIDTH, MOTION, RADII, SPACING } from "@/config/design-tokens";
import type { AdSlot } from "@/core/ads/ad-slot";
import type { TabName } from "@/core/navigation/routes";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { useIsNumberPadOpen } from "@/shared/forms/number-pad-store";
import { useColors } from "@/shared/theme/use-colors";

const TAB_BAR_HEIGHT = 60;
/** VoiceOver has no trait for the "tab" role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
/** Android reports the keyboard only after it has moved. */
const KEYBOARD_EVENT_PHASE = Platform.OS === "ios" ? "Will" : "Did";

/** The height of the ad, the tab bar and the bottom inset, which a toast must not cover. */
export const useBottomBarHeight = create<number>(() => 0);

const TABS: Readonly<Record<TabName, { readonly label: string; readonly icon: IconName }>> = {
  CalculatorTab: { label: "Calculator", icon: "calculator-variant-outline" },
  FinanceTab: { label: "Finance", icon: "finance" },
  StatsTab: { label: "Stats", icon: "chart-scatter-plot" },
  ScalesTab: { label: "Scales", icon: "ruler-square" },
  MoreTab: { label: "More", icon: "dots-horizontal" },
};

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${KEYBOARD_EVENT_PHASE}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${KEYBOARD_EVENT_PHASE}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface TabBarProps extends BottomTabBarProps {
  readonly adSlot: AdSlot;
}

/** The ad and the floating tab bar. The number pad and the system keyboard take their space. */
export function TabBar({ state, navigation, insets, adSlot }: TabBarProps): ReactElement {
  const colors = useColors();
  const [rowWidth, handleLayout] = useMeasuredWidth();
  const isNumberPadOpen = useIsNumberPadOpen();
  const isKeyboardVisible = useIsKeyboardVisible();

  function recordHeight({ nativeEvent }: LayoutChangeEvent): void {
    // A bar that another screen covers can report 0; only the keyboard frees its space.
    const { height } = nativeEvent.layout;
    if (height > 0 || isKeyboardVisible) useBottomBarHeight.setState(height);
  }

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    // The tab's stack listens for this event and returns to its root when it is already selected.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <Column
      display={isNumberPadOpen || isKeyboardVisible ? "none" : "flex"}
      backgroundColor="$background"
      onLayout={recordHeight}
    >
      <AdBanner adSlot={adSlot} />
      <Column
        paddingHorizontal="$sm"
        paddingTop={6}
        paddingBottom={Math.max(insets.bottom, SPACING.sm)}
      >
        <Column
          width="100%"
          maxWidth={MAX_CONTENT_WIDTH}
          height={TAB_BAR_HEIGHT}
          alignSelf="center"
          padding="$xs"
          borderRadius="$full"
          borderWidth={1}
          borderColor="$outline"
          backgroundColor="$surface"
          style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}
        >
          <Row
            flex={1}
            alignItems="stretch"
            role="tablist"
            testID="tab-list"
            onLayout={handleLayout}
          >
            {rowWidth !== null && (
              <Indicator index={state.index} width={rowWidth / state.routes.length} />
            )}
            {state.routes.map((route, index) => {
              const { label, icon } = TABS[route.name as TabName];
              const isSelected = index === state.index;
              const color = isSelected ? "primary" : "textSecondary";
              return (
                <Touchable
                  key={route.key}
                  accessibilityRole={TAB_ROLE}
                  accessibilityLabel={label}
                  accessibilityShowsLargeContentViewer
                  accessibilityLargeContentTitle={label}
                  aria-selected={isSelected}
                  onPress={() => selectTab(route, isSelected)}
                  style={{ flex: 1, alignItems: "center" }}
                >
                  <Icon name={icon} color={color} />
                  <Text
                    variant="label"
                    fontSize={11}
                    lineHeight={15}
                    color={`$${color}`}
                    maxFontSizeMultiplier={1.1}
                  >
                    {label}
                  </Text>
                </Touchable>
              );
            })}
          </Row>
        </Column>
      </Column>
    </Column>
  );
}

/** Slides to the selected tab. Reanimated skips the animation under Reduce Motion. */
function Indicator({
  index,
  width,
}: {
  readonly index: number;
  readonly width: number;
}): ReactElement {
  const backgroundColor = useColors().primaryContainer;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, { duration: MOTION.standardMs }) }],
  }));
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          top: 0,
          bottom: 0,
          left: 0,
          width,
          borderRadius: RADII.full,
          backgroundColor,
        },
        slideStyle,
      ]}
    />
  );
}
