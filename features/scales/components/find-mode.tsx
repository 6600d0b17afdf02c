import type { ReactElement } from "react";

import { showSavedToast } from "@/core/storage/write-queue";
import { changeMode, editFields, recordFinishedEntry } from "@/features/scales/draft-actions";
import { useDraft } from "@/features/scales/hooks/use-draft";
import { useFormatParts } from "@/features/scales/hooks/use-format-parts";
import { describeFoundScale, describePrintSize } from "@/features/scales/services/describe-results";
import { describeScale } from "@/features/scales/services/describe-scale";
import { evaluateFindFields } from "@/features/scales/services/evaluate-fields";
import { DRAWING_UNITS, REAL_UNITS } from "@/features/scales/services/length-units";
import { toMeasuredScale } from "@/features/scales/services/to-measured-scale";
import {
  addCustomScale,
  customScalesStore,
  scalesDraftStore,
  selectScale,
} from "@/features/scales/store";
import type { FindFields as FindFieldValues, ScaleSnapshot } from "@/features/scales/validators";
import { Button, ButtonRow } from "@/shared/components/button";
import { focusField } from "@/shared/forms/number-pad-store";
import { getSettings } from "@/stores/settings-store";

import { LengthField } from "./length-field";
import { ScaleResult } from "./scale-result";

const MEASURED_ID = "scales-measured";
const REAL_ID = "scales-known";

const EXAMPLE_FIELDS: FindFieldValues = {
  measuredLength: "47",
  measuredUnit: "mm",
  realLength: "5",
  realUnit: "m",
};
const EXAMPLE = { label: "Try 47 mm for 5 m", onPress: () => editFields("find", EXAMPLE_FIELDS) };

export function FindFields(): ReactElement {
  const fields = useDraft((draft) => draft.find);
  const { measuredLength, measuredUnit, realLength, realUnit } = fields;
  const { errors } = evaluateFindFields(fields);
  return (
    <>
      <LengthField
        id={MEASURED_ID}
        title="On the print"
        label="Measured length"
        units={DRAWING_UNITS}
        unit={measuredUnit}
        text={measuredLength}
        error={errors.measuredLength}
        onChange={(text, unit) => editFields("find", { measuredLength: text, measuredUnit: unit })}
        onNext={() => focusField(REAL_ID)}
        onEndEntry={recordFinishedEntry}
      />
      <LengthField
        id={REAL_ID}
        title="Known real length"
        label="Known real length"
        units={REAL_UNITS}
        unit={realUnit}
        text={realLength}
        error={errors.realLength}
        onChange={(text, unit) => editFields("find", { realLength: text, realUnit: unit })}
        onEndEntry={recordFinishedEntry}
      />
    </>
  );
}

function measureWithScale(scale: ScaleSnapshot): void {
  changeMode("length");
  selectScale(scale);
}

function saveFoundScale(ratio: number): void {
  if (!customScalesStore.collection.ensureWritable()) return;
  const names = customScalesStore.getValue().map(({ name }) => name);
  const fields = scalesDraftStore.getValue().find;
  const scale = toMeasuredScale(fields, ratio, names, getSettings().separator);
  changeMode("length");
  addCustomScale(scale);
  showSavedToast(scale.name);
}

export function FindResults(): ReactElement {
  const fields = useDraft((draft) => draft.find);
  const formatParts = useFormatParts();
  const { result, errors } = evaluateFindFields(fields);
  const isExact = result?.printSize === "exact";
  return (
    <>
      <ScaleResult
        label="Scale of this print"
        figures={result && describeFoundScale(result)}
        message={result ? formatParts(describePrintSize(result)) : undefined}
        errors={errors}
        instructions="Measure something whose real length you know, such as a dimensioned wall."
        example={fields.measuredLength === "" && fields.realLength === "" ? EXAMPLE : null}
      />
      {result && (
        <ButtonRow>
          {isExact && (
            <Button
              label={`Use ${formatParts(describeScale(result.nearestScale))}`}
              onPress={() => measureWithScale(result.nearestScale)}
            />
          )}
          <Button
            label="Save as custom scale"
            tone={isExact ? "secondary" : "primary"}
            onPress={() => saveFoundScale(result.ratio)}
          />
        </ButtonRow>
      )}
    </>
  );
}
