import type { ReactElement } from "react";

import { Column } from "@/shared/components/layout";
import { type Option, SegmentedControl } from "@/shared/components/segmented-control";
import { Text } from "@/shared/components/text";
import { type Settings, updateSettings, useSetting } from "@/stores/settings-store";

type ChoiceKey = "decimals" | "separator" | "evalMode" | "theme";

interface ChoiceRowProps<Key extends ChoiceKey> {
  readonly settingKey: Key;
  readonly title: string;
  readonly options: readonly Option<Settings[Key]>[];
  readonly description?: string;
}

export function ChoiceRow<Key extends ChoiceKey>({
  settingKey,
  title,
  options,
  description,
}: ChoiceRowProps<Key>): ReactElement {
  return (
    <Column gap="$sm" paddingHorizontal="$lg" paddingVertical="$md">
      <Column gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="$textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <SegmentedControl
        label={title}
        options={options}
        value={useSetting(settingKey)}
        onChange={(value) => updateSettings({ [settingKey]: value })}
      />
    </Column>
  );
}
