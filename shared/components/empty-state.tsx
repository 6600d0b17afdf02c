import type { ReactElement, ReactNode } from "react";

import { IconTile, type IconName } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Buttons that offer the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingVertical="$xxl">
      <IconTile name={icon} size={64} />
      <Text variant="header" role="heading" textAlign="center" marginTop="$sm">
        {title}
      </Text>
      <Text color="$textSecondary" textAlign="center" maxWidth={320}>
        {message}
      </Text>
      {children && (
        <Column gap="$sm" marginTop="$md">
          {children}
        </Column>
      )}
    </Column>
  );
}
