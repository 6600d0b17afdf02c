import type { ReactElement } from "react";

import { useDraft } from "@/features/cash-flow/draft-store";
import { listRowActions } from "@/features/cash-flow/row-actions";
import { ListCard } from "@/shared/components/card";
import { Icon } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list-row";
import { Notice } from "@/shared/components/notice";
import { Sheet } from "@/shared/components/sheet";

const ACTION_ICONS = {
  moveUp: "arrow-up",
  moveDown: "arrow-down",
  insertAbove: "plus",
  delete: "trash-can-outline",
} as const;

interface RowOptionsSheetProps {
  /** `null` while the sheet is closed. */
  readonly rowIndex: number | null;
  readonly onClose: () => void;
}

export function RowOptionsSheet({ rowIndex, onClose }: RowOptionsSheetProps): ReactElement {
  const rowCount = useDraft(({ fields }) => fields.rows.length);
  const index = rowIndex ?? 0;
  return (
    <Sheet isOpen={rowIndex !== null} title={`CF${index + 1}`} onClose={onClose}>
      <ListCard>
        {listRowActions(index, index === rowCount - 1).map(({ name, label, run }) => (
          <ListRow
            key={name}
            title={label}
            trailing={
              <Icon name={ACTION_ICONS[name]} color={name === "delete" ? "error" : "primary"} />
            }
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </ListCard>
      {rowCount > 1 && <Notice message="You can also hold a row’s handle and drag it." />}
    </Sheet>
  );
}
