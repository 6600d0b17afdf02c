import dayjs from "dayjs";

import type { HistoryEntry } from "@/stores/history-store";

export interface DayHeaderItem {
  readonly type: "header";
  readonly key: string;
  /** The start of the local day, in epoch milliseconds. */
  readonly dayStart: number;
}

export interface EntryItem {
  readonly type: "entry";
  readonly key: string;
  readonly entry: HistoryEntry;
  readonly isFirstOfDay: boolean;
  readonly isLastOfDay: boolean;
}

export type HistoryListItem = DayHeaderItem | EntryItem;

/** Converts to local time once a day, not once an entry: the conversion is slow on Hermes. */
function getDayStarts(entries: readonly HistoryEntry[]): number[] {
  let dayStart = 0;
  let dayEnd = 0;
  return entries.map(({ createdAt }) => {
    const time = Date.parse(createdAt);
    if (time < dayStart || time >= dayEnd) {
      dayStart = new Date(time).setHours(0, 0, 0, 0);
      dayEnd = new Date(time).setHours(24, 0, 0, 0);
    }
    return dayStart;
  });
}

/** Returns `entries` in their order, with a header before each run from one local day. */
export function groupByDay(entries: readonly HistoryEntry[]): HistoryListItem[] {
  const dayStarts = getDayStarts(entries);
  const items: HistoryListItem[] = [];
  entries.forEach((entry, index) => {
    const dayStart = dayStarts[index];
    const isFirstOfDay = dayStart !== dayStarts[index - 1];
    const isLastOfDay = dayStart !== dayStarts[index + 1];
    if (isFirstOfDay) items.push({ type: "header", key: `day-${entry.id}`, dayStart });
    items.push({ type: "entry", key: entry.id, entry, isFirstOfDay, isLastOfDay });
  });
  return items;
}

/** Returns "Today", "Yesterday" or the date, with its year when that is not the year of `now`. */
export function formatDay(time: number, now: number): string {
  const day = dayjs(time);
  if (day.isSame(now, "day")) return "Today";
  if (day.add(1, "day").isSame(now, "day")) return "Yesterday";
  return day.format(day.isSame(now, "year") ? "dddd, MMM D" : "MMM D, YYYY");
}
