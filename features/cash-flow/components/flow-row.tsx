import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { useDraft } from "@/features/cash-flow/draft-store";
import {
  advanceToRow,
  editRow,
  getRowFieldId,
  listRowActions,
} from "@/features/cash-flow/row-actions";
import {
  describeRowPeriods,
  type DraftRow,
  trimBlankRows,
} from "@/features/cash-flow/services/cash-flow-draft";
import { getAmountError, getValueError } from "@/features/cash-flow/services/read-fields";
import { repeatCountSchema } from "@/features/cash-flow/validators";
import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { NumberInput } from "@/shared/forms/number-input";
import { closeNumberPad, focusField, useIsFieldActive } from "@/shared/forms/number-pad-store";

import { FlowLine, SOLVE_ACTION } from "./flow-line";

const DRAG_DELAY_MS = 200;

interface FlowRowProps {
  readonly rowId: number;
  readonly index: number;
  readonly isLast: boolean;
  readonly onOpenOptions: (index: number) => void;
}

/** Subscribes to its own row, so a key press in an amount renders no other row. */
export const FlowRow = memo(function FlowRow(props: FlowRowProps): ReactElement | null {
  const { rowId, index } = props;
  const row = useDraft(({ fields }) => fields.rows.find(({ id }) => id === rowId));
  const periods = useDraft(({ fields }) => describeRowPeriods(fields.rows, rowId));
  const needsAmount = useDraft(
    ({ fields, isSubmitted }) =>
      isSubmitted && row?.amount === "" && index < trimBlankRows(fields.rows).length,
  );
  const isAmountActive = useIsFieldActive(getRowFieldId(rowId, "amount"));
  const isCountActive = useIsFieldActive(getRowFieldId(rowId, "count"));
  // A deleted row renders once more before the list unmounts it.
  if (row === undefined) return null;

  const checksAmount = !isAmountActive && (needsAmount || row.amount !== "");
  const amountError = checksAmount ? getAmountError(row.amount) : undefined;
  const countError = isCountActive ? undefined : getValueError(row.count, repeatCountSchema);

  return (
    <FlowLine
      id={getRowFieldId(rowId, "amount")}
      symbol={`CF${index + 1}`}
      periods={periods}
      value={row.amount}
      error={amountError ?? countError}
      isActive={isAmountActive || isCountActive}
      onChange={(amount) => editRow(rowId, { amount })}
      onNext={() => focusField(getRowFieldId(rowId, "count"))}
      trailing={
        <>
          <CountInput row={row} index={index} error={countError} isActive={isCountActive} />
          <RowHandle {...props} />
        </>
      }
    />
  );
});

interface CountInputProps {
  readonly row: DraftRow;
  readonly index: number;
  readonly isActive: boolean;
  readonly error?: string;
}

function CountInput({ row, index, isActive, error }: CountInputProps): ReactElement {
  const id = getRowFieldId(row.id, "count");
  const color = error === undefined ? "primary" : "error";
  const hasOneDigit = String(row.count).length <= 1;
  return (
    <Pressable accessible={false} onPress={() => focusField(id)}>
      <Row width={52} paddingLeft={hasOneDigit ? 15 : 11} paddingRight={4} gap={4}>
        <Row
          position="absolute"
          left={0}
          right={0}
          top={7}
          bottom={7}
          borderRadius="$full"
          borderWidth={1}
          borderColor={isActive || error !== undefined ? `$${color}` : "$primaryContainer"}
          backgroundColor={isActive ? "$surface" : "$primaryContainer"}
        />
        <Text variant="label" color={`$${color}`} allowFontScaling={false} zIndex={1} aria-hidden>
          ×
        </Text>
        <NumberInput
          id={id}
          label={`CF${index + 1} count`}
          hint={error ?? "The number of periods that have this amount"}
          variant="smallFigure"
          align="left"
          color={color}
          placeholder="1"
          value={row.count}
          action={SOLVE_ACTION}
          onChange={(count) => editRow(row.id, { count })}
          onNext={() => advanceToRow(index + 1)}
        />
      </Row>
    </Pressable>
  );
}

/** A tap opens the row's options, and a hold drags the row. */
function RowHandle({ index, isLast, onOpenOptions }: FlowRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const actions = listRowActions(index, isLast);
  return (
    <Touchable
      accessibilityLabel={`CF${index + 1} options`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        closeNumberPad();
        startDrag();
      }}
      onPress={() => onOpenOptions(index)}
      style={{ alignItems: "center" }}
    >
      <Icon name="drag-vertical" size={24} color="textSecondary" />
    </Touchable>
  );
}
