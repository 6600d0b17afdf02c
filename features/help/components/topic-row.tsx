import type { ReactElement } from "react";

import type { ColorName } from "@/config/design-tokens";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

interface TopicRowProps {
  readonly icon: IconName;
  readonly iconColor?: ColorName;
  readonly title: string;
  readonly text: string;
}

/** A titled paragraph in a `ListCard`. */
export function TopicRow({ icon, iconColor, title, text }: TopicRowProps): ReactElement {
  return (
    <Row accessible gap="$md" paddingHorizontal="$lg" paddingVertical="$md" alignItems="flex-start">
      <Icon name={icon} color={iconColor} />
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="$textSecondary">{text}</Text>
      </Column>
    </Row>
  );
}
