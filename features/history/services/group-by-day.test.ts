import type { HistoryEntry } from "@/stores/history-store";

import { formatDay, groupByDay } from "./group-by-day";

function createEntry(localTime: string): HistoryEntry {
  const createdAt = new Date(localTime).toISOString();
  return {
    id: localTime,
    tool: "tvm",
    inputs: {},
    result: {},
    summary: "",
    summaryParts: [],
    createdAt,
  };
}

test("a new group starts at local midnight", () => {
  const times = ["2027-01-10T09:00:00", "2027-01-10T00:00:00", "2027-01-09T23:59:59"];

  expect(groupByDay(times.map(createEntry))).toMatchObject([
    { type: "header", dayStart: new Date(2027, 0, 10).getTime() },
    { key: times[0], isFirstOfDay: true, isLastOfDay: false },
    { key: times[1], isFirstOfDay: false, isLastOfDay: true },
    { type: "header", dayStart: new Date(2027, 0, 9).getTime() },
    { key: times[2], isFirstOfDay: true, isLastOfDay: true },
  ]);
});

test("keys stay unique when a clock change repeats a day", () => {
  const times = ["2027-01-10T09:00:00", "2027-01-11T09:00:00", "2027-01-10T08:00:00"];

  const keys = groupByDay(times.map(createEntry)).map(({ key }) => key);

  expect(new Set(keys).size).toBe(6);
});

test.each([
  ["2027-01-10T00:00:00", "Today"],
  ["2027-01-09T00:00:00", "Yesterday"],
  ["2027-01-08T00:00:00", "Friday, Jan 8"],
  ["2026-12-31T00:00:00", "Dec 31, 2026"],
])("%s is titled %s on Jan 10, 2027", (localTime, expected) => {
  expect(formatDay(Date.parse(localTime), Date.parse("2027-01-10T09:00:00"))).toBe(expected);
});
