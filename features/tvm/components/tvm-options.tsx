import type { ReactElement } from "react";

import { tvmForm } from "@/features/tvm/store";
import { PaymentOptions } from "@/shared/forms/payment-options";

export function TvmOptionFields(): ReactElement {
  const options = tvmForm.useDraft((draft) => draft.options);
  return <PaymentOptions options={options} onChange={tvmForm.setOptions} />;
}
