import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { MAX_SAVED_NAME_LENGTH } from "@/config/limits";
import { Button } from "@/shared/components/button";
import { Sheet } from "@/shared/components/sheet";

import { createNameSchema } from "./name-schema";
import { TextField } from "./text-field";

interface NameFormProps {
  readonly initialName: string;
  /** The names of the other items, which this one cannot take. */
  readonly takenNames: readonly string[];
  /** Receives the trimmed name. The owner closes the sheet. */
  readonly onSubmit: (name: string) => void;
}

interface NameSheetProps extends NameFormProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly onClose: () => void;
}

/** Asks for the name under which an item is saved. */
export function NameSheet({ isOpen, title, onClose, ...form }: NameSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} isLocked>
      <NameForm {...form} />
    </Sheet>
  );
}

function NameForm({ initialName, takenNames, onSubmit }: NameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: createNameSchema(MAX_SAVED_NAME_LENGTH, takenNames) })),
  });
  const { field, fieldState } = useController({ control, name: "name" });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <>
      <TextField
        label="Name"
        autoFocus
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}
