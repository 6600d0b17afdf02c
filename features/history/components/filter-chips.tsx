import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { SPACING } from "@/config/design-tokens";
import { FILTER_LABELS, type HistoryFilter } from "@/features/history/services/search-history";
import { Chip } from "@/shared/components/chip";

const FILTERS = Object.keys(FILTER_LABELS) as HistoryFilter[];

interface FilterChipsProps {
  readonly filter: HistoryFilter;
  readonly onChange: (filter: HistoryFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: SPACING.xs, paddingHorizontal: SPACING.lg }}
    >
      {FILTERS.map((option) => (
        <Chip
          key={option}
          label={FILTER_LABELS[option]}
          accessibilityLabel={`Show ${FILTER_LABELS[option]}`}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}
