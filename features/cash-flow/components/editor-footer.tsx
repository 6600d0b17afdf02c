import { type ReactElement, useState } from "react";

import { readClipboardText } from "@/core/device/clipboard";
import { submitDraft, validateDraft } from "@/features/cash-flow/draft-store";
import { addRow } from "@/features/cash-flow/row-actions";
import { Button, ButtonRow } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

import { PasteSheet } from "./paste-sheet";
import { RateField } from "./rate-field";
import { SaveListSheet } from "./save-list-sheet";

/** The foot of the editor's card, the reinvestment rate and the form's buttons. */
export function EditorFooter(): ReactElement {
  const [pastedText, setPastedText] = useState<string | null>(null);
  const [isSaveOpen, setIsSaveOpen] = useState(false);

  async function openPasteSheet(): Promise<void> {
    setPastedText(await readClipboardText());
  }

  return (
    <Column gap="$md">
      <Card borderTopWidth={0} borderTopLeftRadius={0} borderTopRightRadius={0}>
        <Row flexWrap="wrap" justifyContent="space-between">
          <FooterAction icon="plus" label="Add cash flow" onPress={addRow} />
          <FooterAction icon="content-paste" label="Paste column" onPress={openPasteSheet} />
        </Row>
      </Card>
      <Column gap="$xs">
        <Card>
          <RateField name="reinvestmentRatePercent" label="Reinvestment rate per period" />
        </Card>
        <Text variant="caption" color="$textSecondary" paddingHorizontal="$lg">
          For MIRR. Leave it blank to use the discount rate.
        </Text>
      </Column>
      <ButtonRow>
        <Button
          label="Save list"
          tone="secondary"
          onPress={() => setIsSaveOpen(validateDraft() !== null)}
        />
        <Button label="Solve" onPress={submitDraft} />
      </ButtonRow>
      <SaveListSheet isOpen={isSaveOpen} onClose={() => setIsSaveOpen(false)} />
      <PasteSheet text={pastedText} onClose={() => setPastedText(null)} />
    </Column>
  );
}

interface FooterActionProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

function FooterAction({ icon, label, onPress }: FooterActionProps): ReactElement {
  return (
    <Touchable feedback="highlight" accessibilityLabel={label} onPress={() => onPress()}>
      <Row gap={6} minHeight={52} paddingHorizontal={14}>
        <Icon name={icon} size={18} />
        <Text variant="bodyStrong" color="$primary">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
