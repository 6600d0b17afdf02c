import getAppConfig from "@/app.config";

import { MAX_DATABASE_BYTES } from "./storage-limits";

test("the app config gives Android the database size that storage assumes", () => {
  expect(JSON.stringify(getAppConfig({ projectRoot: "." }))).toContain(
    `{"megabytes":${MAX_DATABASE_BYTES / 1024 / 1024}}`,
  );
});
