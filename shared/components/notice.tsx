import type { ReactElement } from "react";

import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

const NOTICE_TONES = {
  info: { icon: "information-outline", color: "primary" },
  warning: { icon: "alert-outline", color: "accentText" },
  error: { icon: "alert-circle-outline", color: "error" },
} as const;

interface NoticeProps {
  readonly message: string;
  readonly tone?: keyof typeof NOTICE_TONES;
}

export function Notice({ message, tone = "info" }: NoticeProps): ReactElement {
  const { icon, color } = NOTICE_TONES[tone];
  return (
    <Row
      gap="$sm"
      padding="$md"
      alignItems="flex-start"
      borderRadius="$card"
      backgroundColor="$surfaceVariant"
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" flex={1} role={tone === "error" ? "alert" : undefined}>
        {message}
      </Text>
    </Row>
  );
}
