import type { Scenario } from "@/dev/screenshots/app-driver";

export const scenarios: Scenario[] = [
  {
    name: "fault-crash",
    async run(app) {
      await app.pressKeys("6 × 7 =");
      // Each History row formats its time while it renders.
      await app.page.evaluate(`Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
        value: () => { throw new Error("Simulated render error"); },
      }) && null`);
      await app.tap("History");
      await app.capture("1-screen");
      await app.tap("Back to the calculator");
      await app.capture("2-recovered");
    },
  },
  {
    name: "fault-write",
    async run(app) {
      await app.pressKeys("6 × 7");
      await app.page.evaluate(`void (Storage.prototype.setItem = () => {
        throw new Error("Simulated full disk");
      })`);
      await app.pressKeys("=");
      await app.capture("1-toast");
    },
  },
  {
    name: "fault-load",
    documents: { history: [{ id: 7 }] },
    async run(app) {
      await app.page.evaluate(() =>
        localStorage.setItem("quoin/document/memory", JSON.stringify({ version: 99, data: [] })),
      );
      await app.page.reload();
      await app.capture("1-toast");
      await app.tap("More");
      await app.capture("2-more");
      await app.tap("Settings");
      await app.capture("3-settings");
    },
  },
];
