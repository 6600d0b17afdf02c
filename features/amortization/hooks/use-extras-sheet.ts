import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import type { z } from "zod";

import {
  extrasFormSchema,
  type ExtrasFormValues,
  toExtrasFormValues,
} from "@/features/amortization/services/extras-form";
import { loanDraft, reviseLoanOptions } from "@/features/amortization/store";
import { closeNumberPad } from "@/shared/forms/number-pad-store";

export type ExtrasControl = Control<ExtrasFormValues, unknown, z.output<typeof extrasFormSchema>>;

export interface ExtrasSheetState {
  readonly isOpen: boolean;
  readonly control: ExtrasControl;
  readonly open: () => void;
  /** Applies the typed extras and closes. With an invalid field it stays open and shows the error. */
  readonly close: () => void;
}

export function useExtrasSheet(): ExtrasSheetState {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: toExtrasFormValues({}),
    resolver: zodResolver(extrasFormSchema),
  });

  function open(): void {
    reset(toExtrasFormValues(loanDraft.getValue().options));
    setIsOpen(true);
  }

  const submitForm = handleSubmit((extras) => {
    const [nextJson, currentJson] = [extras, loanDraft.getValue().options].map((source) =>
      JSON.stringify(toExtrasFormValues(source)),
    );
    if (nextJson !== currentJson) reviseLoanOptions(extras);
    setIsOpen(false);
  });

  function close(): void {
    closeNumberPad();
    void submitForm();
  }

  return { isOpen, control, open, close };
}
