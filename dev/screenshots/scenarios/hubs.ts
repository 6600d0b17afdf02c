import type { Scenario } from "@/dev/screenshots/app-driver";

export const scenarios: Scenario[] = [
  {
    name: "hubs",
    async run(app) {
      await app.tap("Finance");
      await app.capture("finance");
      await app.tap("More");
      await app.capture("more");
    },
  },
];
