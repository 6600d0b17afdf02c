import { FlashList } from "@shopify/flash-list";
import dayjs from "dayjs";
import { useMemo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { MAX_FONT_SCALE, SPACING } from "@/config/design-tokens";
import type { Amortization } from "@/features/amortization/services/amortize-loan";
import { layOutAmounts } from "@/features/amortization/services/amount-layout";
import type { ScheduleView } from "@/features/amortization/services/build-amortization-report";
import type { YearRow } from "@/features/amortization/services/group-by-year";
import type { PaymentCalendar } from "@/features/amortization/services/payment-dates";
import type { ScheduleRow } from "@/features/amortization/services/schedule-types";
import { useMeasuredWidth } from "@/shared/components/use-measured-width";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { useNumberFormat } from "@/stores/settings-store";

import { ROW_INSET, TableHeader, TableRow } from "./schedule-table-rows";

const HEADER_ITEM = "header";
const STICKY_INDICES = [0];
const NUMBER_LABEL_WIDTH = 36;
const SHORT_DATE = { template: "MMM D, ’YY", width: 62 };
const FULL_DATE = { template: "MMM D, YYYY", width: 74 };
/** Past this many years, a two-digit year is ambiguous. */
const MAX_SHORT_DATE_YEARS = 50;
/** From this width, the table has room for larger text. */
const SPACIOUS_WIDTH = 500;
const SPACIOUS_FONT_SCALE = 1.15;
const CONTENT_STYLE = { paddingBottom: SPACING.lg };
/** A change above the table, such as a new note, must not scroll the list. */
const NO_POSITION_ANCHOR = { disabled: true };

type TableItem = typeof HEADER_ITEM | ScheduleRow | YearRow;

interface ScheduleTableProps {
  readonly amortization: Amortization;
  readonly view: ScheduleView;
  /** Scrolls away above the sticky column headers. */
  readonly header: ReactElement;
}

function getRowLabels(
  row: ScheduleRow | YearRow,
  calendar: PaymentCalendar | null,
  dateTemplate: string,
): { label: string; caption?: string; spokenName: string } {
  if ("year" in row) return { label: `${row.year}`, spokenName: `Year ${row.year}` };
  const label = `${row.period}`;
  if (calendar === null) return { label, spokenName: `Period ${label}` };
  const date = dayjs(calendar.getTime(row.period));
  return {
    label,
    caption: date.format(dateTemplate),
    spokenName: `Period ${label}, ${date.format("MMMM D, YYYY")}`,
  };
}

export function ScheduleTable({ amortization, view, header }: ScheduleTableProps): ReactElement {
  const format = useNumberFormat();
  const window = useWindowDimensions();
  const [measuredWidth, handleLayout] = useMeasuredWidth();
  const width = measuredWidth ?? window.width - 2 * SPACING.lg;
  const isSpacious = width >= SPACIOUS_WIDTH;
  const fontScale = Math.min(
    MAX_FONT_SCALE,
    useFontScale() * (isSpacious ? SPACIOUS_FONT_SCALE : 1),
  );
  const { calendar } = amortization;
  const rows = view === "year" ? amortization.yearRows : amortization.schedule.rows;
  const hasDates = view === "payment" && calendar !== null;
  const dateStyle =
    isSpacious || amortization.yearRows.length > MAX_SHORT_DATE_YEARS ? FULL_DATE : SHORT_DATE;
  const labelWidth = fontScale * (hasDates ? dateStyle.width : NUMBER_LABEL_WIDTH);

  const items = useMemo((): TableItem[] => [HEADER_ITEM, ...rows], [rows]);
  const layout = useMemo(() => {
    const amountsWidth = width - 2 * ROW_INSET - labelWidth;
    return { labelWidth, ...layOutAmounts(rows, { width: amountsWidth, fontScale, format }) };
  }, [rows, labelWidth, width, fontScale, format]);
  const headerLabel = view === "year" ? "Year" : hasDates ? "# · Date" : "#";

  return (
    <View style={{ flex: 1 }} onLayout={handleLayout}>
      <FlashList
        testID="schedule-table"
        data={items}
        ListHeaderComponent={header}
        stickyHeaderIndices={STICKY_INDICES}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={CONTENT_STYLE}
        getItemType={(item) => (item === HEADER_ITEM ? HEADER_ITEM : "row")}
        renderItem={({ item, index }) =>
          item === HEADER_ITEM ? (
            <TableHeader label={headerLabel} layout={layout} />
          ) : (
            <TableRow
              {...getRowLabels(item, calendar, dateStyle.template)}
              amounts={item}
              layout={layout}
              isLast={index === rows.length}
            />
          )
        }
      />
    </View>
  );
}
