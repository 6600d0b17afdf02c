import type { ReactElement } from "react";
import { TextInput } from "react-native";

import { SPACING, TEXT_STYLES } from "@/config/design-tokens";
import { IconButton } from "@/shared/components/button";
import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/layout";
import { useColors, useThemeName } from "@/shared/theme/use-colors";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      paddingLeft="$lg"
      paddingRight={2}
      borderRadius="$full"
      borderWidth={1}
      borderColor="$outline"
      backgroundColor="$surface"
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel="Search history"
        placeholder="Tool, number or day"
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={useThemeName()}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.selection}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.5}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 44,
          paddingHorizontal: SPACING.sm,
          outlineWidth: 0,
          outlineStyle: "solid",
          color: colors.text,
          fontFamily: TEXT_STYLES.body.fontFamily,
          fontSize: 16,
        }}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}
