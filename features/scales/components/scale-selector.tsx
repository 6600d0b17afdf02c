import type { ReactElement } from "react";

import { useDraft } from "@/features/scales/hooks/use-draft";
import { useScaleOption } from "@/features/scales/hooks/use-scale-option";
import { findScaleGroup } from "@/features/scales/services/scale-snapshot";
import { customScalesStore } from "@/features/scales/store";
import { Card } from "@/shared/components/card";
import { Icon, IconTile } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

/** Shows the selected scale, and opens the picker. */
export function ScaleSelector({ onPress }: { readonly onPress: () => void }): ReactElement {
  const scale = useDraft((draft) => draft.scale);
  const group = customScalesStore.useStore(({ value }) => findScaleGroup(scale, value));
  const { scaleText, ratioText } = useScaleOption(scale);
  const caption = [group ?? "From History", scale.name ?? ratioText].filter(Boolean).join(" · ");

  return (
    <Card>
      <Touchable
        feedback="highlight"
        accessibilityLabel="Scale"
        accessibilityValue={{ text: `${scaleText}, ${caption}` }}
        onPress={onPress}
      >
        <Row gap="$md" paddingHorizontal="$lg" paddingVertical="$sm">
          <IconTile name="ruler" />
          <Column flex={1}>
            <Text variant="secondary" color="$textSecondary">
              {caption}
            </Text>
            <Text variant="fieldFigure" fontSize={20} lineHeight={26} maxFontSizeMultiplier={1.5}>
              {scaleText}
            </Text>
          </Column>
          <Icon name="unfold-more-horizontal" color="textSecondary" />
        </Row>
      </Touchable>
    </Card>
  );
}
