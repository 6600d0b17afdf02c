import dayjs from "dayjs";
import fc from "fast-check";

import { formatIsoDate, formatIsoDateTime, formatReportDate, formatTime } from "./report-text";

test.each([
  ["MMM D, YYYY", formatReportDate],
  ["YYYY-MM-DD", formatIsoDate],
  ["HH:mm", formatTime],
  ["YYYY-MM-DD HH:mm:ss", formatIsoDateTime],
])("a time is written as dayjs writes %s", (template, format) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(3300, 0) }), (time) => {
      expect(format(time)).toBe(dayjs(time).format(template));
    }),
    { seed: 1 },
  );
});
