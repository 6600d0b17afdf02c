// Exports the release bundles and checks their contents, their size and the native permissions.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { MAX_DATABASE_BYTES } from "@/core/storage/storage-limits";

const OUTPUT_DIRECTORY = "output/release";
const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6 * MEGABYTE;
const MAX_ASSET_BYTES = 3.5 * MEGABYTE;
const ALLOWED_ANDROID_PERMISSIONS = ["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"];

interface PlatformFiles {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string }[];
}

interface AndroidPermission {
  readonly $: { readonly "android:name": string; readonly "tools:node"?: string };
}

function runExpo(...args: string[]): string {
  return execFileSync("npx", ["expo", ...args], { encoding: "utf8", maxBuffer: 64 * MEGABYTE });
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

function checkSize(label: string, fileNames: readonly string[], maxBytes: number): void {
  const byteCount = [...new Set(fileNames)].reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  console.log(`${label}: ${(byteCount / MEGABYTE).toFixed(2)} MB of ${maxBytes / MEGABYTE} MB`);
  assert(byteCount <= maxBytes, `${label} has ${byteCount} bytes; the limit is ${maxBytes}`);
}

function checkBundles(): void {
  runExpo("export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY);
  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
    "metadata.json",
  );

  for (const platform of ["ios", "android"]) {
    const { bundle, assets } = fileMetadata[platform];
    checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_BYTES);
    checkSize(
      `${platform} assets`,
      assets.map((asset) => asset.path),
      MAX_ASSET_BYTES,
    );

    const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
    assert(sources.includes("/app/app.tsx"), `${bundle}.map does not list /app/app.tsx`);
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|tests)\//.test(source)),
      [],
    );
  }
}

function checkNativeConfig(): void {
  const { android, ios } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;
  const { manifest } = android.manifest;

  const permissions = (manifest["uses-permission"] as AndroidPermission[])
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), ALLOWED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");

  const databaseSize = android.gradleProperties.find(
    (property: { key?: string }) => property.key === "AsyncStorage_db_size_in_MB",
  );
  assert.equal(databaseSize?.value, String(MAX_DATABASE_BYTES / 2 ** 20));

  const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription|UIBackgroundModes/.test(key),
  );
  assert.deepEqual(permissionKeys, []);
  console.log("Native permissions, backup and database size are as expected.");
}

checkNativeConfig();
checkBundles();
