import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_WIDE_CONTENT_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from "@/config/design-tokens";
import type { ToolKind } from "@/config/tool-kinds";
import { TAB_ROOT_ROUTES } from "@/core/navigation/routes";
import { openScreen } from "@/shared/navigation/open-screen";

import { IconButton, type IconButtonProps } from "./button";
import { Column, Row } from "./layout";
import { Text } from "./text";

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

interface ScreenProps {
  /** Without a title the screen has no header. */
  readonly title?: string;
  readonly actions?: readonly IconButtonProps[];
  /** Adds a header button that opens this tool's manual page. */
  readonly helpTool?: ToolKind;
  readonly children: ReactNode;
}

/** The frame of every screen: background, safe area, maximum width and header. */
export function Screen({ children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      backgroundColor="$background"
      paddingTop={insets.top}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      <Column flex={1} width="100%" maxWidth={MAX_WIDE_CONTENT_WIDTH} alignSelf="center">
        {header.title !== undefined && <Header {...header} />}
        {children}
      </Column>
    </Column>
  );
}

function Header({ title, actions = [], helpTool }: Omit<ScreenProps, "children">): ReactElement {
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const isTabRoot = Object.values<string>(TAB_ROOT_ROUTES).includes(routeName);
  return (
    <Row minHeight={56} paddingLeft={isTabRoot ? "$lg" : 2} paddingRight={6}>
      {!isTabRoot && <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />}
      <Text
        variant={isTabRoot ? "title" : "header"}
        role="heading"
        flex={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {helpTool && (
        <IconButton
          icon="help-circle-outline"
          label="Help"
          onPress={() => openScreen("ManualPage", { tool: helpTool })}
        />
      )}
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </Row>
  );
}
