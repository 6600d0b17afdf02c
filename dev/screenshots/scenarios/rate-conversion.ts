import { WIDEST_FORMAT, type Scenario } from "@/dev/screenshots/app-driver";

export const scenarios: Scenario[] = [
  {
    name: "rate",
    async run(app) {
      await app.tap("Finance", "Rate conversion");
      await app.capture("1-empty");
      await app.enterNumber("Nominal rate", "12");
      await app.capture("2-pad");
      await app.pressKeys("Solve");
      await app.capture("3-solved");
      await app.tap("Compounding per year");
      await app.capture("4-compounding");
      await app.tap("Continuous", "Solve");
      await app.capture("5-continuous");
      await app.enterNumber("Effective rate", "150 ± Solve");
      await app.capture("6-invalid");
    },
  },
  {
    name: "rate-widest",
    settings: WIDEST_FORMAT,
    async run(app) {
      await app.tap("Finance", "Rate conversion");
      await app.enterNumber("Nominal rate", "4567.125 Solve");
      await app.capture("solved");
    },
  },
];
