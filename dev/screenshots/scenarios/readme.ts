import type { Scenario } from "@/dev/screenshots/app-driver";

/** The five screens that docs/screens.png shows side by side. */
export const scenarios: Scenario[] = [
  {
    name: "readme",
    settings: { evalMode: "ALG" },
    adBehavior: "failure",
    async run(app) {
      await app.pressKeys("( 1250 + 380 ) × 12 =");
      await app.capture("1-calculator");
      await app.tap("Finance", "Time value of money", "Try a mortgage");
      await app.capture("2-tvm");
      await app.tap("Amortize", "Show schedule");
      await app.capture("3-schedule");
      await app.tap("Stats", "2 variables", "Try an example", "Plot");
      await app.capture("4-plot");
      await app.tap("Scales", "Try 40 mm");
      await app.capture("5-scales");
    },
  },
];
