import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useDevice } from "@/core/device/device";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { useColors } from "@/shared/theme/use-colors";

/** Shows the report's pages, with progress until they have loaded. `html` is `null` until laid out. */
export function PageViewer({ html }: { readonly html: string | null }): ReactElement {
  const { HtmlView } = useDevice();
  const colors = useColors();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  return (
    <Column flex={1} justifyContent="center" overflow="hidden" backgroundColor="$surfaceVariant">
      {status === "failed" && (
        <EmptyState
          icon="file-alert-outline"
          title="The preview could not be shown"
          message="You can still share the PDF."
        >
          <Button tone="secondary" label="Try again" onPress={() => setStatus("loading")} />
        </EmptyState>
      )}
      {status !== "failed" && html !== null && (
        <HtmlView
          html={html}
          label="Report pages"
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
        />
      )}
      {status === "loading" && (
        <Column position="absolute" left={0} right={0} alignItems="center" gap="$md">
          <ActivityIndicator size="large" color={colors.primary} />
          <Text color="$textSecondary">Laying out the pages…</Text>
        </Column>
      )}
    </Column>
  );
}
