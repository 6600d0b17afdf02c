import type { ReactElement } from "react";

import { useBackup } from "@/features/settings/hooks/use-backup";
import { Button } from "@/shared/components/button";
import { Card, Section } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Text } from "@/shared/components/text";
import { useAnnouncement } from "@/shared/components/use-announcement";

import { RestoreSheet } from "./restore-sheet";

export function BackupSection(): ReactElement {
  const { runningTask, problem, pendingBackup, ...actions } = useBackup();
  useAnnouncement(problem);

  return (
    <Section title="Backup">
      <Card padding="$lg" gap="$md">
        {problem === null ? (
          <Text variant="secondary" color="$textSecondary">
            Quoin uploads nothing, so a new phone starts empty. A backup file takes your history,
            memory, saved items and settings with you. Anyone who has the file can read it.
          </Text>
        ) : (
          <Notice tone="error" message={problem} />
        )}
        <Button
          label="Save a backup file"
          icon="tray-arrow-up"
          isBusy={runningTask === "save"}
          onPress={actions.saveBackup}
        />
        <Button
          label="Restore from a file"
          icon="backup-restore"
          tone="secondary"
          isBusy={runningTask === "open" || runningTask === "restore"}
          onPress={actions.openBackup}
        />
      </Card>
      <RestoreSheet
        backup={pendingBackup}
        onConfirm={actions.confirmRestore}
        onClose={actions.dismissBackup}
      />
    </Section>
  );
}
