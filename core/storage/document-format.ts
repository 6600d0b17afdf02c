import { z } from "zod";

/** For each released version below the current one, converts its data to the next version. */
export type Migrations = Readonly<Record<number, (data: unknown) => unknown>>;

export interface DocumentFormat {
  /** Raise it, with a migration and a new fixture, when the schema rejects released data. */
  readonly version: number;
  readonly migrations?: Migrations;
}

export interface ParsedData<T> {
  readonly value: T;
  /** The number of records of a list. */
  readonly recordCount?: number;
  /** The records of a list that failed validation. */
  readonly invalidRecords?: readonly unknown[];
}

export type DecodedDocument<T> =
  | { readonly fault: null; readonly parsed: ParsedData<T> }
  | { readonly fault: "damaged"; readonly parsed?: ParsedData<T>; readonly damagedText: string }
  | { readonly fault: "newer"; readonly parsed?: undefined };

const documentSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export function encodeDocument(version: number, dataJson: string): string {
  return `{"version":${version},"data":${dataJson}}`;
}

/** Converts `data` from `storedVersion` to `format.version`. Throws when a step is missing. */
export function migrateData(data: unknown, storedVersion: number, format: DocumentFormat): unknown {
  let migratedData = data;
  for (let version = storedVersion; version < format.version; version++) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`No migration from version ${version}`);
    migratedData = migrate(migratedData);
  }
  return migratedData;
}

/** Parses and validates a stored document. `parseData` throws when nothing of `data` is usable. */
export function decodeDocument<T>(
  text: string,
  currentVersion: number,
  parseData: (data: unknown, storedVersion: number) => ParsedData<T>,
): DecodedDocument<T> {
  try {
    const { version, data } = documentSchema.parse(JSON.parse(text));
    if (version > currentVersion) return { fault: "newer" };

    const parsed = parseData(data, version);
    if (!parsed.invalidRecords?.length) return { fault: null, parsed };
    const damagedText = encodeDocument(version, JSON.stringify(parsed.invalidRecords));
    return { fault: "damaged", parsed, damagedText };
  } catch {
    return { fault: "damaged", damagedText: text };
  }
}
