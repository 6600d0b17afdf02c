import type { ReactElement } from "react";

import { editFields, useDraft } from "@/features/cash-flow/draft-store";
import { useCurrentList } from "@/features/cash-flow/hooks/use-current-list";
import { advanceToRow } from "@/features/cash-flow/row-actions";
import { getAmountError } from "@/features/cash-flow/services/read-fields";
import { Card } from "@/shared/components/card";
import { Icon } from "@/shared/components/icon";
import { Column, Divider, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { focusField, useIsFieldActive } from "@/shared/forms/number-pad-store";

import { FlowLine } from "./flow-line";
import { RateField } from "./rate-field";

const INITIAL_FLOW_FIELD_ID = "cash-flow.initialFlow";

/** The top of the editor's card: the list's name, the discount rate and CF0. */
export function EditorHeader(): ReactElement {
  return (
    <Column>
      <Card borderBottomLeftRadius={0} borderBottomRightRadius={0}>
        <ListName />
        <RateField
          name="discountRatePercent"
          label="Discount rate per period"
          onNext={() => focusField(INITIAL_FLOW_FIELD_ID)}
        />
      </Card>
      <InitialFlowLine />
    </Column>
  );
}

function ListName(): ReactElement | null {
  const list = useCurrentList();
  const isEdited = useDraft((draft) => draft.isEdited);
  if (list === undefined) return null;
  return (
    <>
      <Row gap="$sm" paddingHorizontal="$lg" paddingVertical="$md">
        <Icon name="folder-outline" size={20} />
        <Text variant="bodyStrong" role="heading" flex={1}>
          {list.name}
        </Text>
        <Text variant="caption" color={isEdited ? "$accentText" : "$textSecondary"}>
          {isEdited ? "Not saved" : "Saved"}
        </Text>
      </Row>
      <Divider />
    </>
  );
}

function InitialFlowLine(): ReactElement {
  const value = useDraft(({ fields }) => fields.initialFlow);
  const checksValue = useDraft(
    ({ fields, isSubmitted }) => isSubmitted || fields.initialFlow !== "",
  );
  const isActive = useIsFieldActive(INITIAL_FLOW_FIELD_ID);
  return (
    <FlowLine
      id={INITIAL_FLOW_FIELD_ID}
      symbol="CF0"
      periods="Today"
      value={value}
      error={checksValue && !isActive ? getAmountError(value) : undefined}
      isActive={isActive}
      onChange={(initialFlow) => editFields({ initialFlow })}
      onNext={() => advanceToRow(0)}
    />
  );
}
