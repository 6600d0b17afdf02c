const WEEKDAYS = "sunday monday tuesday wednesday thursday friday saturday".split(" ");
const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

/** Returns a pattern for each of `names`, in full or as its first three letters. */
function createNamePattern(names: readonly string[]): string {
  return names.flatMap((name) => [name, name.slice(0, 3)]).join("|");
}

/** The source of a regular expression for "Monday", "Jan" or "January 4". */
export const DAY_TERM_PATTERN = `${createNamePattern(WEEKDAYS)}|(?:${createNamePattern(MONTHS)})(?: +\\d\\d?)?`;

const DAY_TERM = new RegExp(`^(?:${DAY_TERM_PATTERN})$`, "i");

/** Returns a test of whether a date is on the local day that `term` names, or null if it names none. */
export function createDayTest(term: string): ((date: Date) => boolean) | null {
  if (!DAY_TERM.test(term)) return null;
  const [name, dayOfMonth] = term.toLowerCase().split(/ +/);
  const weekdayIndex = WEEKDAYS.findIndex((weekday) => weekday.startsWith(name));
  if (weekdayIndex !== -1) return (date) => date.getDay() === weekdayIndex;

  const monthIndex = MONTHS.findIndex((month) => month.startsWith(name));
  return (date) =>
    date.getMonth() === monthIndex &&
    (dayOfMonth === undefined || date.getDate() === Number(dayOfMonth));
}
