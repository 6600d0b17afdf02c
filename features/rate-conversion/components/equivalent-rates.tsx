import type { ReactElement } from "react";

import { listEquivalentRates } from "@/features/rate-conversion/services/describe-rate";
import { rateForm } from "@/features/rate-conversion/store";
import { ListCard, Section } from "@/shared/components/card";
import { FigureRow } from "@/shared/components/figure-row";
import { Notice } from "@/shared/components/notice";
import { useNumberFormat } from "@/stores/settings-store";

export function EquivalentRates(): ReactElement {
  const outcome = rateForm.useOutcome();
  const numberFormat = useNumberFormat();
  if (outcome === null || "failure" in outcome) {
    return (
      <Notice message="The nominal rate is the quoted yearly rate. The effective rate is what a year really earns or costs once interest compounds." />
    );
  }

  return (
    <Section title="Equivalent nominal rates">
      <ListCard>
        {listEquivalentRates(outcome.effectiveRatePercent, numberFormat).map((figure) => (
          <FigureRow key={figure.label} {...figure} />
        ))}
      </ListCard>
    </Section>
  );
}
