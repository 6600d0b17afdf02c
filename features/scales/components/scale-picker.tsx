import { useState, type ReactElement } from "react";

import { customScalesStore } from "@/features/scales/store";
import { Button } from "@/shared/components/button";
import { Section } from "@/shared/components/card";
import { Text } from "@/shared/components/text";
import { TextField } from "@/shared/forms/text-field";

import { BuiltInScaleGroups } from "./built-in-scale-groups";
import { CustomScaleList, type CustomScaleActions } from "./custom-scale-list";

const MIN_SCALE_COUNT_FOR_SEARCH = 10;

interface ScalePickerProps extends CustomScaleActions {
  readonly onCreate: () => void;
}

export function NewScaleButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  return <Button label="New custom scale" icon="plus" tone="secondary" onPress={onPress} />;
}

/** The built-in groups as grids, then the custom scales, newest first. A search hides the grids. */
export function ScalePicker({ onCreate, ...actions }: ScalePickerProps): ReactElement {
  const customScales = customScalesStore.useStore((state) => state.value);
  const [searchText, setSearchText] = useState("");
  const query = searchText.trim().toLowerCase();
  const matches = customScales.filter(({ name }) => name.toLowerCase().includes(query)).reverse();

  return (
    <>
      {(customScales.length >= MIN_SCALE_COUNT_FOR_SEARCH || searchText !== "") && (
        <TextField
          label="Search custom scales"
          placeholder="Name"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {query === "" && <BuiltInScaleGroups onSelect={actions.onSelect} />}
      <Section title="Custom">
        <NewScaleButton onPress={onCreate} />
        {matches.length > 0 ? (
          <CustomScaleList scales={matches} {...actions} />
        ) : (
          <Text variant="secondary" color="$textSecondary" paddingHorizontal="$xs">
            {query === ""
              ? "No custom scales yet. Add one for a site plan, a map or a reduced print."
              : "No custom scale has that name. Try fewer letters."}
          </Text>
        )}
      </Section>
    </>
  );
}
