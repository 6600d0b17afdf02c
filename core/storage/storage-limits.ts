/** Size of the Android database. The app config sets `AsyncStorage_db_size_in_MB` to the same. */
export const MAX_DATABASE_BYTES = 64 * 1024 * 1024;

/** Android writes a value above its 2 MiB cursor window without error, and then cannot read it. */
export const MAX_VALUE_BYTES = 2_000_000;

/**
 * Budget of History's payloads. With its index, History takes at most a sixth of the database, so
 * saved records keep the rest, also while a restore holds the old and the new state.
 */
export const MAX_HISTORY_PAYLOAD_BYTES = 8 * 1024 * 1024;

/** Returns the length of `text` in UTF-8. */
export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
