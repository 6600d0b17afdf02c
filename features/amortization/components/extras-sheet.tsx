import type { ReactElement } from "react";
import { type FieldPathByValue, useController, useFieldArray, useWatch } from "react-hook-form";

import type {
  ExtrasControl,
  ExtrasSheetState,
} from "@/features/amortization/hooks/use-extras-sheet";
import { describeSavings } from "@/features/amortization/services/describe-amortization";
import {
  extrasFormSchema,
  type ExtrasFormValues,
} from "@/features/amortization/services/extras-form";
import { amortizeDraft } from "@/features/amortization/services/loan-draft";
import { useLoanDraft } from "@/features/amortization/store";
import { MAX_ONE_OFF_PAYMENTS } from "@/features/amortization/validators";
import { Button, ButtonRow, IconButton } from "@/shared/components/button";
import { ListCard, Section } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { Sheet } from "@/shared/components/sheet";
import { formatTextParts } from "@/shared/format/format-number";
import type { FieldValue } from "@/shared/forms/field-value";
import { NumberField } from "@/shared/forms/number-field";
import { focusField } from "@/shared/forms/number-pad-store";
import { useNumberFormat } from "@/stores/settings-store";

type ExtrasFieldName = FieldPathByValue<ExtrasFormValues, FieldValue>;

interface ExtrasFormProps {
  readonly control: ExtrasControl;
  readonly onDone: () => void;
}

export function ExtrasSheet({ isOpen, control, close }: ExtrasSheetState): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Extra payments" onClose={close} isLocked>
      <ExtrasForm control={control} onDone={close} />
    </Sheet>
  );
}

function ExtrasForm(form: ExtrasFormProps): ReactElement {
  const oneOffs = useFieldArray({ control: form.control, name: "oneOffPayments" });

  function addOneOff(): void {
    oneOffs.append({ amount: "", period: "" }, { shouldFocus: false });
    focusField(getFieldId(`oneOffPayments.${oneOffs.fields.length}.amount`));
  }

  return (
    <>
      <SavingsPreview control={form.control} />
      <ListCard>
        <ExtrasField
          {...form}
          name="extraPayment"
          nextName="extraStartPeriod"
          label="Extra each payment"
          placeholder="None"
        />
        <ExtrasField {...form} name="extraStartPeriod" label="From payment no." placeholder="1" />
      </ListCard>
      {oneOffs.fields.length > 0 && (
        <Section title="One-off payments">
          {oneOffs.fields.map(({ id }, index) => (
            <Row key={id} marginRight={-10}>
              <Column flex={1}>
                <ListCard>
                  <ExtrasField
                    {...form}
                    name={`oneOffPayments.${index}.amount`}
                    nextName={`oneOffPayments.${index}.period`}
                    label="Amount"
                  />
                  <ExtrasField
                    {...form}
                    name={`oneOffPayments.${index}.period`}
                    label="With payment no."
                  />
                </ListCard>
              </Column>
              <IconButton
                icon="trash-can-outline"
                color="textSecondary"
                label={`Remove one-off payment ${index + 1}`}
                onPress={() => oneOffs.remove(index)}
              />
            </Row>
          ))}
        </Section>
      )}
      <ButtonRow>
        {oneOffs.fields.length < MAX_ONE_OFF_PAYMENTS && (
          <Button tone="secondary" icon="plus" label="Add one-off" onPress={addOneOff} />
        )}
        <Button label="Apply" onPress={form.onDone} />
      </ButtonRow>
    </>
  );
}

function getFieldId(name: ExtrasFieldName): string {
  return `amortization.${name}`;
}

interface ExtrasFieldProps extends ExtrasFormProps {
  readonly name: ExtrasFieldName;
  readonly nextName?: ExtrasFieldName;
  readonly label: string;
  readonly placeholder?: string;
}

function ExtrasField(props: ExtrasFieldProps): ReactElement {
  const { control, name, nextName, label, placeholder = "Enter", onDone } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <NumberField
      id={getFieldId(name)}
      label={label}
      placeholder={placeholder}
      value={field.value}
      error={fieldState.error?.message}
      action={{ label: "Done", onPress: onDone }}
      onChange={field.onChange}
      onNext={nextName && (() => focusField(getFieldId(nextName)))}
    />
  );
}

/** Shows what the extras save while they are typed. */
function SavingsPreview({ control }: { readonly control: ExtrasControl }): ReactElement {
  const numberFormat = useNumberFormat();
  const draft = useLoanDraft((currentDraft) => currentDraft);
  const extras = extrasFormSchema.safeParse(useWatch({ control })).data;
  const outcome = extras && amortizeDraft({ ...draft, options: { ...draft.options, ...extras } });
  const savings = outcome && "savings" in outcome ? outcome.savings : null;
  const message = savings
    ? formatTextParts(describeSavings(savings, draft.options.paymentsPerYear), numberFormat)
    : "Extras go straight to the principal, so the loan costs less interest and ends sooner.";
  return <Notice message={message} />;
}
