import type { ReactElement } from "react";

import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column } from "@/shared/components/layout";

import { activeRoute } from "./navigation/active-route";

export function CrashScreen({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  return (
    <Column flex={1} justifyContent="center">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your history, memory and saved items are safe."
      >
        <Button
          label="Back to the calculator"
          onPress={() => {
            activeRoute.setValue("Calculator");
            onRetry();
          }}
        />
      </EmptyState>
    </Column>
  );
}
