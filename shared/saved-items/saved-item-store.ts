import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { MAX_SAVED_NAME_LENGTH } from "@/config/limits";
import type { CollectionOptions, PersistedCollection } from "@/core/storage/persisted-collection";
import { createPersistedList } from "@/core/storage/persisted-list";
import { createUniqueName } from "@/shared/forms/name-schema";

/** The fields of every record that a user saves by name. */
export const savedItemSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_SAVED_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

type SavedItem = Readonly<z.infer<typeof savedItemSchema>>;

interface SavedItemStore<Item> {
  readonly collection: PersistedCollection;
  /** Most recently saved first. */
  readonly useItems: () => readonly Item[];
  readonly findItem: (id: string | null) => Item | undefined;
  /** Replaces the item `id`, or adds one if there is none. Returns the saved item's id. */
  readonly saveItem: (
    values: Omit<Item, "id" | "createdAt" | "updatedAt">,
    id: string | null,
  ) => string;
  readonly renameItem: (id: string, name: string) => void;
  /** Returns the function that undoes the deletion, under a new name if the old one is taken. */
  readonly deleteItem: (id: string) => () => void;
}

/** Creates a persisted list of named records. `schema` extends `savedItemSchema`. */
export function createSavedItemStore<Item extends SavedItem>(
  options: CollectionOptions & { readonly schema: z.ZodType<Item> },
): SavedItemStore<Item> {
  const { collection, useStore, getValue, setValue, removeRecord } = createPersistedList(options);
  const findItem = (id: string | null): Item | undefined =>
    getValue().find((item) => item.id === id);
  const renameItem = (id: string, name: string): void =>
    setValue((items) => items.map((item) => (item.id === id ? { ...item, name } : item)));

  return {
    collection,
    useItems: () => useStore(({ value }) => value),
    findItem,
    saveItem(values, id) {
      const previousItem = findItem(id);
      const updatedAt = new Date().toISOString();
      const savedItem = {
        ...values,
        id: previousItem?.id ?? randomUUID(),
        createdAt: previousItem?.createdAt ?? updatedAt,
        updatedAt,
      } as Item;
      setValue((items) => [savedItem, ...items.filter((item) => item !== previousItem)]);
      return savedItem.id;
    },
    renameItem,
    deleteItem(id) {
      const undoRemoval = removeRecord(id);
      return () => {
        undoRemoval();
        const restoredItem = findItem(id);
        if (restoredItem === undefined) return;
        const otherNames = getValue()
          .filter((item) => item !== restoredItem)
          .map((item) => item.name);
        renameItem(id, createUniqueName(restoredItem.name, otherNames, MAX_SAVED_NAME_LENGTH));
      };
    },
  };
}
