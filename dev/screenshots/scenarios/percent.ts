import { WIDEST_FORMAT, type Scenario } from "@/dev/screenshots/app-driver";

export const scenarios: Scenario[] = [
  {
    name: "percent",
    async run(app) {
      await app.tap("Finance", "Percent tools");
      await app.capture("1-empty");
      await app.enterNumber("Cost", "60 Next 100");
      await app.capture("2-pad");
      await app.pressKeys("Solve");
      await app.capture("3-margin");
      await app.enterNumber("Price", "Clear Next 120 Solve");
      await app.capture("4-no-solution");
      await app.tap("Markup", /^Try /);
      await app.capture("5-markup");
      await app.tap("Percent change", /^Try /);
      await app.capture("6-change");
      await app.tap("Percent of total", /^Try /);
      await app.capture("7-total");
    },
  },
  {
    name: "percent-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await app.tap("Finance", "Percent tools");
      await app.enterNumber("Cost", "98765432100.12 Next Next 33.125 Solve");
      await app.capture("solved");
    },
  },
];
