import { readFileSync } from "node:fs";
import { join } from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { getDocumentKey, getPayloadKey } from "./storage-double";

/** `<name>.v<version>.json`: a stored document, with the text of its payloads by id. */
interface StorageFixture {
  readonly version: number;
  readonly data: unknown;
  readonly payloads?: Readonly<Record<string, string>>;
}

export function readFixtureText(name: string, version: number): string {
  return readFileSync(join(__dirname, "../fixtures/storage", `${name}.v${version}.json`), "utf8");
}

/** Writes a fixture to storage as its release left it. Load the collection afterwards. */
export async function writeStorageFixture(name: string, version: number): Promise<void> {
  const { payloads = {}, ...document }: StorageFixture = JSON.parse(readFixtureText(name, version));
  for (const [id, text] of Object.entries(payloads)) {
    await AsyncStorage.setItem(getPayloadKey(id), text);
  }
  await AsyncStorage.setItem(getDocumentKey(name), JSON.stringify(document));
}
