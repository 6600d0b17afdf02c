import { type RouteProp, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MAX_CONTENT_WIDTH } from "@/config/design-tokens";
import type { RouteParams } from "@/core/navigation/routes";
import { ColumnOptions, ReadingOptions } from "@/features/statistics/components/import-options";
import { ImportPreview } from "@/features/statistics/components/import-preview";
import { type ImportSource, useImport } from "@/features/statistics/hooks/use-import";
import { Button, ButtonRow, IconButton } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { EmptyState } from "@/shared/components/empty-state";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Notice } from "@/shared/components/notice";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { Text } from "@/shared/components/text";
import { describeCount } from "@/shared/format/describe-count";
import { formatTextParts } from "@/shared/format/format-number";
import { TextField } from "@/shared/forms/text-field";
import { useNumberFormat } from "@/stores/settings-store";

/** Longer text makes a native text input slow. */
const MAX_EDITABLE_LENGTH = 4000;

interface SourceFieldProps {
  readonly source: ImportSource;
  readonly onChange: (source: ImportSource) => void;
}

function SourceField({ source, onChange }: SourceFieldProps): ReactElement {
  if (source.fileName === undefined && source.text.length <= MAX_EDITABLE_LENGTH) {
    return (
      <TextField
        label="Table text"
        placeholder="Or type here, one row a line"
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        returnKeyType="default"
        autoCapitalize="none"
        autoCorrect={false}
        value={source.text}
        onChangeText={(text) => onChange({ text })}
      />
    );
  }
  return (
    <Card>
      <Row gap="$sm" paddingLeft="$lg" paddingRight="$xs" paddingVertical="$xs">
        <Icon name={source.fileName === undefined ? "content-paste" : "file-table-outline"} />
        <Text variant="bodyStrong" flex={1}>
          {source.fileName ?? "Pasted table"}
        </Text>
        <IconButton
          icon="close"
          label="Remove table"
          color="textSecondary"
          onPress={() => onChange({ text: "" })}
        />
      </Row>
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const numberFormat = useNumberFormat();
  const { params } = useRoute<RouteProp<RouteParams, "StatisticsImport">>();
  const { source, choices, result, isPickingFile, ...actions } = useImport(params?.text ?? "");
  const table = result !== null && "points" in result ? result : null;

  return (
    <Screen title="Import data">
      <ScrollContent
        details={
          <>
            {result && (
              <ReadingOptions result={result} choices={choices} onChange={actions.updateChoices} />
            )}
            {result?.layout && result.layout.columns.length > 1 && (
              <ColumnOptions layout={result.layout} onChange={actions.updateChoices} />
            )}
            {result === null && (
              <EmptyState
                icon="table-large"
                title="Bring in a table"
                message="Copy cells from a spreadsheet and tap Paste, or choose a CSV, TSV or text file."
              />
            )}
          </>
        }
      >
        <ButtonRow>
          <Button label="Paste" icon="content-paste" tone="secondary" onPress={actions.pasteText} />
          <Button
            label="Choose file"
            icon="file-outline"
            tone="secondary"
            isBusy={isPickingFile}
            onPress={actions.pickFile}
          />
        </ButtonRow>
        <SourceField source={source} onChange={actions.setSource} />
        {result !== null && "error" in result && <Notice tone="error" message={result.error} />}
        {table && <ImportPreview table={table} />}
      </ScrollContent>
      {table && (
        <Column
          width="100%"
          maxWidth={MAX_CONTENT_WIDTH}
          alignSelf="center"
          paddingHorizontal="$lg"
          paddingVertical="$sm"
        >
          <Button
            label={formatTextParts(
              ["Import ", ...describeCount(table.points.length, "row")],
              numberFormat,
            )}
            onPress={actions.importRows}
          />
        </Column>
      )}
    </Screen>
  );
}
