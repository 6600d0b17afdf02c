import { setStringAsync } from "expo-clipboard";
import { useEffect, type ReactElement } from "react";
import { create } from "zustand";

import { showErrorToast, showToast } from "@/core/feedback/toast";
import { MINUS_SIGN } from "@/shared/format/format-number";

import { Button } from "./button";
import { Section } from "./card";
import type { FigureContent } from "./figure";
import { RegisterGrid, storeInRegister } from "./register-grid";
import { Sheet } from "./sheet";
import { Text } from "./text";

const useFigureMenuStore = create<{ readonly figure: FigureContent | null }>(() => ({
  figure: null,
}));

export function openFigureMenu(figure: FigureContent): void {
  useFigureMenuStore.setState({ figure });
}

function closeFigureMenu(): void {
  useFigureMenuStore.setState({ figure: null });
}

async function copyFigure(text: string): Promise<void> {
  closeFigureMenu();
  try {
    // Spreadsheets read a hyphen as a sign, but not U+2212.
    await setStringAsync(text.replaceAll(MINUS_SIGN, "-"));
    showToast({ message: `Copied ${text}` });
  } catch {
    showErrorToast("Could not copy. Try again.");
  }
}

/** The sheet that a long press on any figure opens. The app mounts it once. */
export function FigureMenu(): ReactElement {
  const figure = useFigureMenuStore((state) => state.figure);
  const value = figure?.value;
  useEffect(() => closeFigureMenu, []);
  return (
    <Sheet isOpen={figure !== null} title={figure?.label ?? ""} onClose={closeFigureMenu}>
      <Text variant="mainFigure" fontSize={24} lineHeight={30}>
        {figure?.text}
      </Text>
      <Button
        label="Copy"
        icon="content-copy"
        tone="secondary"
        onPress={() => figure && copyFigure(figure.text)}
      />
      {typeof value === "number" && Number.isFinite(value) && (
        <Section title="Store in memory">
          <RegisterGrid
            action="store"
            onSelect={(index) => {
              closeFigureMenu();
              storeInRegister(index, value);
            }}
          />
        </Section>
      )}
    </Sheet>
  );
}
