import { type ReactElement, useMemo, useState } from "react";

import { changeWithUndo, editFields, getDraft } from "@/features/cash-flow/draft-store";
import { hasAmounts } from "@/features/cash-flow/services/cash-flow-draft";
import { type PasteMode, previewPaste } from "@/features/cash-flow/services/paste-amounts";
import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { FigureRow } from "@/shared/components/figure-row";
import { Notice } from "@/shared/components/notice";
import { type Option, SegmentedControl } from "@/shared/components/segmented-control";
import { Sheet } from "@/shared/components/sheet";
import { Text } from "@/shared/components/text";
import { formatInputNumber } from "@/shared/forms/field-value";
import { useNumberFormat } from "@/stores/settings-store";

const MAX_PREVIEW_ROWS = 4;

const MODE_OPTIONS: readonly Option<PasteMode>[] = [
  { value: "append", label: "Add to the end" },
  { value: "replace", label: "Replace all" },
];

interface PasteSheetProps {
  /** The clipboard's text; `null` while the sheet is closed. */
  readonly text: string | null;
  readonly onClose: () => void;
}

export function PasteSheet({ text, onClose }: PasteSheetProps): ReactElement {
  return (
    <Sheet isOpen={text !== null} title="Paste a column of amounts" onClose={onClose}>
      <PasteForm text={text ?? ""} onClose={onClose} />
    </Sheet>
  );
}

function PasteForm({ text, onClose }: PasteSheetProps & { readonly text: string }): ReactElement {
  const numberFormat = useNumberFormat();
  const [fields] = useState(() => getDraft().fields);
  const [mode, setMode] = useState<PasteMode>(hasAmounts(fields) ? "append" : "replace");
  const preview = useMemo(
    () => previewPaste(fields, text, { mode, separator: numberFormat.separator }),
    [fields, text, mode, numberFormat.separator],
  );
  const modeControl = hasAmounts(fields) && (
    <SegmentedControl
      label="Where to paste"
      options={MODE_OPTIONS}
      value={mode}
      onChange={setMode}
    />
  );

  if ("error" in preview) {
    return (
      <>
        {modeControl}
        <Notice tone="error" message={preview.error} />
        <Text color="$textSecondary">
          Copy one column of amounts from a spreadsheet, one period a line, then paste again. Your
          list is unchanged.
        </Text>
      </>
    );
  }

  const { rows, amountCount, notes } = preview;
  const amountCountText = `${formatInputNumber(amountCount, numberFormat)} ${amountCount === 1 ? "amount" : "amounts"}`;
  const omittedRowCount = rows.length - MAX_PREVIEW_ROWS;
  return (
    <>
      {modeControl}
      <ListCard>
        {rows.slice(0, MAX_PREVIEW_ROWS).map(({ symbol, amount, count }) => (
          <FigureRow
            key={symbol}
            label={symbol}
            text={formatInputNumber(amount, numberFormat) + (count > 1 ? ` × ${count}` : "")}
          />
        ))}
        {omittedRowCount > 0 && (
          <Text
            variant="secondary"
            color="$textSecondary"
            paddingHorizontal="$lg"
            paddingVertical="$md"
          >
            {`and ${omittedRowCount} more, to ${rows[rows.length - 1].symbol}`}
          </Text>
        )}
      </ListCard>
      {notes.length > 0 && <Notice message={notes.join(" ")} />}
      <Button
        label={`Paste ${amountCountText}`}
        onPress={() => {
          onClose();
          changeWithUndo(`Pasted ${amountCountText}`, () => editFields(preview.fields));
        }}
      />
    </>
  );
}
