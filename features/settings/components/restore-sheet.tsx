import dayjs from "dayjs";
import type { ReactElement } from "react";

import type { Backup } from "@/features/settings/services/backup-file";
import { ListCard } from "@/shared/components/card";
import { ConfirmationSheet } from "@/shared/components/confirmation-sheet";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { formatValue } from "@/shared/format/format-number";
import { useNumberFormat } from "@/stores/settings-store";

const COUNT_COLUMN = { width: 68, textAlign: "right", maxFontSizeMultiplier: 1.2 } as const;

interface RestoreSheetProps {
  readonly backup: Backup | null;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function RestoreSheet({ backup, ...handlers }: RestoreSheetProps): ReactElement {
  const date = dayjs(backup?.createdAt).format("MMM D, YYYY");
  return (
    <ConfirmationSheet
      isOpen={backup !== null}
      title="Restore this backup?"
      message={`It was made on ${date}. It replaces your settings, the inputs of each tool and everything below. This cannot be undone.`}
      confirmLabel="Restore"
      {...handlers}
    >
      {backup && <RecordCounts backup={backup} />}
    </ConfirmationSheet>
  );
}

/** Compares each list on the device with the backup's. */
function RecordCounts({ backup }: { readonly backup: Backup }): ReactElement {
  const numberFormat = useNumberFormat();
  const formatCount = (count = 0): string => formatValue(count, "plain", numberFormat);
  const lists = backup.items.filter(({ recordCount }) => recordCount !== undefined);

  return (
    <ListCard>
      <Row aria-hidden justifyContent="flex-end" paddingHorizontal="$lg" paddingVertical="$sm">
        {["Now", "Backup"].map((header) => (
          <Text key={header} variant="label" color="$textSecondary" {...COUNT_COLUMN}>
            {header}
          </Text>
        ))}
      </Row>
      {lists.map(({ collection, recordCount }) => {
        const currentCount = formatCount(collection.inspect(collection.serialize()).recordCount);
        const backupCount = formatCount(recordCount);
        return (
          <Row
            key={collection.name}
            accessible
            aria-label={`${collection.label}: ${currentCount} now, ${backupCount} in the backup`}
            paddingHorizontal="$lg"
            paddingVertical={10}
          >
            <Text flex={1} maxFontSizeMultiplier={1.5}>
              {collection.label}
            </Text>
            <Text variant="smallFigure" color="$textSecondary" {...COUNT_COLUMN}>
              {currentCount}
            </Text>
            <Text variant="smallFigure" {...COUNT_COLUMN}>
              {backupCount}
            </Text>
          </Row>
        );
      })}
    </ListCard>
  );
}
