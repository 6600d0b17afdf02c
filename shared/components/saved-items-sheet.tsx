import type { ReactElement, ReactNode } from "react";

import { IconButton } from "./button";
import { ListCard } from "./card";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface SavedItem {
  readonly id: string;
  readonly name: string;
}

interface SavedItemsSheetProps<Item> {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly items: readonly Item[];
  /** The item that the editor currently shows. */
  readonly currentId: string | null;
  readonly describeItem: (item: Item) => string;
  readonly onLoad: (item: Item) => void;
  readonly onRename: (item: Item) => void;
  readonly onDelete: (item: Item) => void;
  readonly emptyState: ReactNode;
  /** Buttons above the list. */
  readonly children?: ReactNode;
}

/** Lists what the user saved by name, with load, rename and delete for each item. */
export function SavedItemsSheet<Item extends SavedItem>({
  items,
  currentId,
  describeItem,
  onLoad,
  onRename,
  onDelete,
  emptyState,
  children,
  ...sheet
}: SavedItemsSheetProps<Item>): ReactElement {
  const renderItem = (item: Item): ReactElement => (
    <Row key={item.id} paddingRight="$xs">
      <Column flex={1}>
        <ListRow
          title={item.name}
          description={describeItem(item)}
          trailing={item.id === currentId && <Icon name="check" />}
          onPress={() => onLoad(item)}
        />
      </Column>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${item.name}`}
        color="textSecondary"
        onPress={() => onRename(item)}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${item.name}`}
        color="textSecondary"
        onPress={() => onDelete(item)}
      />
    </Row>
  );

  return (
    <Sheet {...sheet}>
      {children}
      {items.length === 0 ? emptyState : <ListCard>{items.map(renderItem)}</ListCard>}
    </Sheet>
  );
}
