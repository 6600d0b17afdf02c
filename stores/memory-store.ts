import { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import { MEMORY_REGISTER_COUNT } from "@/config/limits";
import { createPersistedList } from "@/core/storage/persisted-list";

/** An empty register has no record. */
const registerSchema = z.object({
  id: z.string(),
  index: z.int().nonnegative().lt(MEMORY_REGISTER_COUNT),
  /** The shortest decimal text that identifies the double. */
  value: z.string().refine((text) => text.trim() !== "" && Number.isFinite(Number(text))),
  updatedAt: z.iso.datetime(),
});

type MemoryRegister = Readonly<z.infer<typeof registerSchema>>;

const memory = createPersistedList<MemoryRegister>({
  name: "memory",
  label: "Memory",
  version: 1,
  schema: registerSchema,
});

export const memoryCollection = memory.collection;

function toValues(registers: readonly MemoryRegister[]): (number | null)[] {
  const values = new Array<number | null>(MEMORY_REGISTER_COUNT).fill(null);
  for (const { index, value } of registers) values[index] = Number(value);
  return values;
}

/** Returns M0 to M9, `null` where empty. The array keeps its identity until a value changes. */
export function useMemoryValues(): readonly (number | null)[] {
  return memory.useStore(useShallow(({ value }) => toValues(value)));
}

export function getMemoryValue(index: number): number | null {
  return toValues(memory.getValue())[index];
}

/** Stores a finite `value` in a register, or clears it with `null`. */
export function setMemoryValue(index: number, value: number | null): void {
  const others = memory.getValue().filter((register) => register.index !== index);
  if (value === null) return memory.setValue(others);

  const updatedAt = new Date().toISOString();
  const register = { id: `M${index}`, index, value: String(value), updatedAt };
  memory.setValue([...others, registerSchema.parse(register)]);
}

export function clearMemory(): void {
  memory.setValue([]);
}
