import { readFileSync } from "node:fs";

import { type AppDriver, type Scenario, WIDEST_FORMAT } from "@/dev/screenshots/app-driver";

const BACKUP_PATH = "tests/fixtures/storage/backup.v1.json";

async function restoreFromFile(app: AppDriver, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tap("Restore from a file");
  await (await fileChooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
}

export const scenarios: Scenario[] = [
  {
    name: "settings",
    async run(app) {
      await app.tap("More", "Settings");
      await app.capture("1-top");
      await app.tap("Vibration");
      await app.scrollBy(2000);
      await app.capture("2-bottom");
      await restoreFromFile(app, Buffer.from("x,y"));
      await app.capture("3-refused-file");
      await restoreFromFile(app, readFileSync(BACKUP_PATH));
      await app.findByLabel("Restore").waitFor();
      await app.capture("4-restore");
      await app.tap("Restore");
      await app.capture("5-restored");
    },
  },
  {
    name: "settings-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await app.tap("More", "Settings");
      await app.capture("1");
    },
  },
];
