import { WIDEST_FORMAT, type Scenario } from "@/dev/screenshots/app-driver";

export const scenarios: Scenario[] = [
  {
    name: "calculator",
    settings: { firstRunDone: false },
    async run(app) {
      await app.capture("1-first-run");
      await app.pressKeys("42 STO 3 STO 7 STO 8 1199.1 ± STO 1 × 12");
      await app.capture("1-first-run-typing");
      await app.tap("Dismiss disclaimer");
      await app.pressKeys("C (");
      await app.capture("2-chain-mode");
      await app.tap(/^Chain mode/);
      await app.pressKeys("( 1250 + 380 ) × 12 =");
      await app.capture("3-result");
      await app.pressKeys("STO");
      await app.capture("4-store");
      await app.pressKeys("C 9 ± √x");
      await app.capture("5-error");
    },
  },
  {
    name: "calculator-widest",
    settings: { ...WIDEST_FORMAT, evalMode: "ALG" },
    adBehavior: "failure",
    async run(app) {
      await app.pressKeys("1234.5 STO 0 × 9876 = STO 2 x² ± STO 5 1/x STO 9 C");
      await app.pressKeys("98765432100.12 ± × ( 1 + 6.125 % ) yˣ 30 + 2 √x ln =");
      await app.capture("1-result");
      await app.pressKeys("RCL");
      await app.capture("2-recall");
    },
  },
];
