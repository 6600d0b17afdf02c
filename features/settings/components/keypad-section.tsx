import type { ReactElement } from "react";

import { playKeyFeedback } from "@/core/feedback/key-feedback";
import { ListCard, Section } from "@/shared/components/card";
import { SwitchRow } from "@/shared/components/list-row";
import { updateSettings, useSetting } from "@/stores/settings-store";

import { ChoiceRow } from "./choice-row";

const MODE_CHOICES = [
  { value: "CHN", label: "Chain (CHN)", accessibilityLabel: "Chain" },
  { value: "ALG", label: "Algebraic (ALG)", accessibilityLabel: "Algebraic" },
] as const;

const MODE_DESCRIPTIONS = {
  CHN: "Left to right: 2 + 3 × 4 = 20",
  ALG: "× and ÷ first, with parentheses: 2 + 3 × 4 = 14",
};

/** Turning a kind of feedback on plays it once. */
function setFeedback(key: "keySound" | "vibration", isOn: boolean): void {
  updateSettings({ [key]: isOn });
  playKeyFeedback({ keySound: false, vibration: false, [key]: isOn });
}

export function KeypadSection(): ReactElement {
  return (
    <Section title="Keypad">
      <ListCard>
        <ChoiceRow
          settingKey="evalMode"
          title="Evaluation mode"
          description={MODE_DESCRIPTIONS[useSetting("evalMode")]}
          options={MODE_CHOICES}
        />
        <SwitchRow
          title="Key sound"
          description="A short click. Silent mode mutes it."
          isOn={useSetting("keySound")}
          onChange={(isOn) => setFeedback("keySound", isOn)}
        />
        <SwitchRow
          title="Vibration"
          description="A light tap on each key."
          isOn={useSetting("vibration")}
          onChange={(isOn) => setFeedback("vibration", isOn)}
        />
      </ListCard>
    </Section>
  );
}
