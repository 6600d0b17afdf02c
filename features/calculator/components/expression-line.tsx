import { LinearGradient } from "expo-linear-gradient";
import { useRef, type ReactElement } from "react";
import { ScrollView } from "react-native";

import { FONT_FAMILIES, SPACING } from "@/config/design-tokens";
import { useMaxDisplayTextScale } from "@/features/calculator/hooks/use-compact-layout";
import { Column } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useColors } from "@/shared/theme/use-colors";

const FADE_WIDTH = 48;

/** A long expression scrolls sideways and follows its end. Its hidden start fades out. */
export function ExpressionLine({ text }: { readonly text: string }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { background } = useColors();
  const maxTextScale = useMaxDisplayTextScale();
  return (
    <Column>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "flex-end",
          paddingLeft: FADE_WIDTH,
          paddingRight: SPACING.lg,
        }}
      >
        <Text
          variant="fieldFigure"
          fontFamily={FONT_FAMILIES.mono}
          color="$textSecondary"
          maxFontSizeMultiplier={maxTextScale}
          aria-hidden={text === ""}
        >
          {/* A space keeps the line's height, so that nothing moves when text appears. */}
          {text || "\u00a0"}
        </Text>
      </ScrollView>
      <LinearGradient
        colors={[background, `${background}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ position: "absolute", width: FADE_WIDTH, height: "100%", pointerEvents: "none" }}
      />
    </Column>
  );
}
