import type { ReactElement, ReactNode } from "react";

import { Button, ButtonRow } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmationSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  /** Called on Cancel, and also before `onConfirm`. */
  readonly onClose: () => void;
  /** Shown between the message and the buttons. */
  readonly children?: ReactNode;
}

/** Asks before an action that discards data. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  children,
  ...sheet
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text color="$textSecondary">{message}</Text>
      {children}
      <ButtonRow>
        <Button label="Cancel" tone="secondary" onPress={sheet.onClose} />
        <Button
          label={confirmLabel}
          tone="danger"
          onPress={() => {
            sheet.onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </Sheet>
  );
}
