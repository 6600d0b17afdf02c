import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";

import { MAX_CONTENT_WIDTH } from "@/config/design-tokens";
import notices from "@/features/help/content/open-source-notices.json";
import { Card } from "@/shared/components/card";
import { Column } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { LIST_CONTENT_STYLE } from "@/shared/components/scroll-content";
import { Sheet } from "@/shared/components/sheet";
import { Text } from "@/shared/components/text";

type Notice = (typeof notices.packages)[number];

export function OpenSourceNoticesScreen(): ReactElement {
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  return (
    <Screen title="Open-source notices">
      <Column flex={1} width="100%" maxWidth={MAX_CONTENT_WIDTH} alignSelf="center">
        <FlashList
          data={notices.packages}
          keyExtractor={({ name }) => name}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={
            <Text variant="secondary" color="$textSecondary" padding="$xs" marginBottom="$sm">
              Quoin includes this software, with thanks to its authors. Its icons are Material
              Design Icons by Pictogrammers, under the Apache License 2.0.
            </Text>
          }
          renderItem={({ item }) => (
            <Column paddingBottom="$sm">
              <Card>
                <ListRow
                  title={item.name}
                  description={item.license}
                  onPress={() => setOpenNotice(item)}
                />
              </Card>
            </Column>
          )}
        />
      </Column>
      <Sheet
        isOpen={openNotice !== null}
        title={openNotice?.name ?? ""}
        onClose={() => setOpenNotice(null)}
      >
        <Text variant="secondary">{openNotice && notices.texts[openNotice.textIndex]}</Text>
      </Sheet>
    </Screen>
  );
}
