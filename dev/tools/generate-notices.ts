// Usage: npm run notices
// Writes the license of every direct dependency, and of every package in the release bundles.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const OUTPUT_PATH = "features/help/content/open-source-notices.json";
const PACKAGE_DIRECTORY = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(licen[cs]e|notice)/i;

interface Notice {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "quoin-notices-"));
  try {
    execFileSync(
      "npx",
      [
        "expo",
        "export",
        "--source-maps",
        "--no-bytecode",
        "--no-minify",
        "--output-dir",
        outputDirectory,
      ],
      { env: { ...process.env, EXPO_OFFLINE: "1" }, stdio: ["ignore", "ignore", "inherit"] },
    );
    return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
      .filter((fileName) => fileName.endsWith(".map"))
      .flatMap(
        (fileName) => readJson<{ sources: string[] }>(path.join(outputDirectory, fileName)).sources,
      )
      .flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Joins hard-wrapped lines, so that paragraphs wrap at the width of the screen. */
function reflowText(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .join("\n\n");
}

function readNotice(directory: string): Notice {
  const { name, license } = readJson<{ name: string; license?: string }>(
    path.join(directory, "package.json"),
  );
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE.test(fileName))
    .map((fileName) => reflowText(readFileSync(path.join(directory, fileName), "utf8")))
    .join("\n\n");
  return {
    name,
    license: license ?? (text.split("\n")[0].replace(/ License$/, "") || "Not stated"),
    text: text || "This package includes no license file. Its source repository has the terms.",
  };
}

function generateNotices(): void {
  const { dependencies } = readJson<{ dependencies: object }>("package.json");
  const directories = new Set([
    ...listBundledDirectories(),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  const noticesByName = new Map(
    [...directories].map(readNotice).map((notice) => [notice.name, notice]),
  );
  const notices = [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
  const texts = [...new Set(notices.map(({ text }) => text))];
  const packages = notices.map(({ text, ...notice }) => ({
    ...notice,
    textIndex: texts.indexOf(text),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
}

generateNotices();
