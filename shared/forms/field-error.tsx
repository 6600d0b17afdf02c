import type { ReactElement } from "react";

import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";

export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <Row gap="$xs" paddingBottom="$sm" alignItems="flex-start">
      <Icon name="alert-circle-outline" size={17} color="error" />
      <Text variant="secondary" color="$error" role="alert" aria-live="polite" flex={1}>
        {message}
      </Text>
    </Row>
  );
}
