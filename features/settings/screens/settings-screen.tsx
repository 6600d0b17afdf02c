import type { ReactElement } from "react";

import { describeFaults, useStorageFaults } from "@/core/storage/storage-faults";
import { BackupSection } from "@/features/settings/components/backup-section";
import { ChoiceRow } from "@/features/settings/components/choice-row";
import { KeypadSection } from "@/features/settings/components/keypad-section";
import { NumbersSection } from "@/features/settings/components/numbers-section";
import { Card, Section } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";

const THEME_CHOICES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen(): ReactElement {
  const faultMessages = describeFaults(useStorageFaults());
  return (
    <Screen title="Settings">
      <ScrollContent
        details={
          <>
            <KeypadSection />
            <BackupSection />
          </>
        }
      >
        {faultMessages.map((message) => (
          <Notice key={message} tone="warning" message={message} />
        ))}
        <NumbersSection />
        <Section title="Appearance">
          <Card>
            <ChoiceRow settingKey="theme" title="Theme" options={THEME_CHOICES} />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
