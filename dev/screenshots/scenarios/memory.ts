import { type Scenario, WIDEST_FORMAT } from "@/dev/screenshots/app-driver";

function createRegisters(valuesByIndex: Readonly<Record<number, number>>): unknown[] {
  return Object.entries(valuesByIndex).map(([index, value]) => ({
    id: `M${index}`,
    index: Number(index),
    value: String(value),
    updatedAt: new Date().toISOString(),
  }));
}

export const scenarios: Scenario[] = [
  {
    name: "memory-empty",
    async run(app) {
      await app.tap("More", "Memory");
      await app.capture("1");
    },
  },
  {
    name: "memory",
    documents: { memory: createRegisters({ 0: 200000, 1: -1199.10105, 3: 42, 6: 0.00125 }) },
    async run(app) {
      await app.tap("More", "Memory", "Clear M3");
      await app.capture("1-undo");
      await app.tap("Undo", "Clear all registers");
      await app.capture("2-clear-all");
    },
  },
  {
    name: "memory-widest",
    settings: WIDEST_FORMAT,
    documents: { memory: createRegisters({ 0: -987654321098765, 1: 9876543210.123, 2: 1.5e300 }) },
    async run(app) {
      await app.tap("More", "Memory");
      await app.capture("1");
    },
  },
];
