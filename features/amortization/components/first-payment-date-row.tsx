import dayjs from "dayjs";
import { useCallback, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { useDevice } from "@/core/device/device";
import { setLoanOptions, useLoanDraft } from "@/features/amortization/store";
import { Button, IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";
import { Sheet } from "@/shared/components/sheet";
import { closeNumberPad } from "@/shared/forms/number-pad-store";
import { formatReportDate } from "@/shared/reports/report-text";
import { useColors } from "@/shared/theme/use-colors";

const LABEL = "First payment date";

export function FirstPaymentDateRow(): ReactElement {
  const { DatePicker } = useDevice();
  const accentColor = useColors().primary;
  const isoDate = useLoanDraft((draft) => draft.options.firstPaymentDate);
  /** The picker's selection while it is open. */
  const [pickedDate, setPickedDate] = useState<Date | null>(null);

  // Android's dialog reopens when a callback's identity changes.
  const closePicker = useCallback(() => setPickedDate(null), []);
  const applyDate = useCallback((date: Date) => {
    setPickedDate(null);
    setLoanOptions({ firstPaymentDate: dayjs(date).format("YYYY-MM-DD") });
  }, []);

  function openPicker(): void {
    closeNumberPad();
    setPickedDate((isoDate ? dayjs(isoDate) : dayjs().add(1, "month").date(1)).hour(12).toDate());
  }

  return (
    <Row>
      <Column flex={1}>
        <ListRow
          title={LABEL}
          description={
            isoDate
              ? formatReportDate(dayjs(isoDate).valueOf())
              : "Optional: adds a date to each row"
          }
          {...(isoDate ? { trailing: null } : {})}
          onPress={openPicker}
        />
      </Column>
      {isoDate && (
        <Column marginRight={6}>
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            label="Remove the date"
            onPress={() => setLoanOptions({ firstPaymentDate: null })}
          />
        </Column>
      )}
      {Platform.OS === "android" ? (
        pickedDate && (
          <DatePicker
            value={pickedDate}
            accentColor={accentColor}
            onChange={applyDate}
            onDismiss={closePicker}
          />
        )
      ) : (
        <Sheet isOpen={pickedDate !== null} title={LABEL} onClose={closePicker}>
          {pickedDate && (
            <>
              <Card alignItems="center" padding="$sm">
                <DatePicker value={pickedDate} accentColor={accentColor} onChange={setPickedDate} />
              </Card>
              <Button label="Use this date" onPress={() => applyDate(pickedDate)} />
            </>
          )}
        </Sheet>
      )}
    </Row>
  );
}
