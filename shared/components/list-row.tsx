import type { ReactElement, ReactNode } from "react";
import { Switch } from "react-native";

import { useColors } from "@/shared/theme/use-colors";

import { Icon, IconTile, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowContentProps {
  readonly title: string;
  readonly description?: string;
  readonly icon?: IconName;
  /** A line of figures under the description. */
  readonly figure?: string;
  readonly trailing?: ReactNode;
  /** A taller row with a larger title, for a row that is a card of its own. */
  readonly isProminent?: boolean;
}

function RowContent({
  title,
  description,
  icon,
  figure,
  trailing,
  isProminent,
}: RowContentProps): ReactElement {
  return (
    <Row gap="$md" minHeight={isProminent ? 90 : 48} paddingHorizontal="$lg" paddingVertical="$md">
      {icon && <IconTile name={icon} />}
      <Column flex={1} gap={2}>
        <Text variant={isProminent ? "header" : "bodyStrong"}>{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="$textSecondary">
            {description}
          </Text>
        )}
        {figure !== undefined && (
          <Text variant="smallFigure" fontSize={13} color="$primary">
            {figure}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  readonly onPress: () => void;
  /** Makes the row one choice of several, with a check mark in place of the chevron. */
  readonly isSelected?: boolean;
}

export function ListRow({ onPress, isSelected, ...content }: ListRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const indicator = isChoice ? (
    isSelected && <Icon name="check" />
  ) : (
    <Icon name="chevron-right" color="textSecondary" />
  );
  return (
    <Touchable
      feedback="highlight"
      accessibilityRole={isChoice ? "radio" : "button"}
      accessibilityLabel={content.title}
      accessibilityHint={[content.description, content.figure].filter(Boolean).join(". ")}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent trailing={indicator} {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, "trailing"> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      feedback="highlight"
      accessibilityRole="switch"
      accessibilityLabel={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        trailing={
          <Row aria-hidden pointerEvents="none">
            <Switch
              value={isOn}
              trackColor={{ false: colors.switchTrack, true: colors.primary }}
              ios_backgroundColor={colors.switchTrack}
              thumbColor={colors.resultText}
            />
          </Row>
        }
      />
    </Touchable>
  );
}
