import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Image } from "react-native";

import { RADII } from "@/config/design-tokens";
import { DISCLAIMER } from "@/config/disclaimer";
import { TopicRow } from "@/features/help/components/topic-row";
import { Card, ListCard, Section } from "@/shared/components/card";
import { Column, Row } from "@/shared/components/layout";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { ScrollContent } from "@/shared/components/scroll-content";
import { Text } from "@/shared/components/text";
import { openScreen } from "@/shared/navigation/open-screen";

const ICON_STYLE = { width: 72, height: 72, borderRadius: RADII.result } as const;

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <ScrollContent
        details={
          <>
            <Section title="Opt out of personalized ads">
              <ListCard>
                <TopicRow
                  icon="apple"
                  title="iPhone and iPad"
                  text="Open Settings › Privacy & Security › Tracking, and turn off Allow Apps to Request to Track."
                />
                <TopicRow
                  icon="android"
                  title="Android"
                  text="Open Settings, search for Ads, and choose Delete advertising ID. Older versions call it Opt out of Ads Personalization."
                />
              </ListCard>
            </Section>
            <Card>
              <ListRow
                icon="license"
                title="Open-source notices"
                description="The software that Quoin is built with"
                onPress={() => openScreen("OpenSourceNotices")}
              />
            </Card>
          </>
        }
      >
        <Card>
          <Row padding="$lg" gap="$lg">
            <Image source={require("@/assets/icon.png")} style={ICON_STYLE} aria-hidden />
            <Column flex={1} gap={2}>
              <Text variant="title">Quoin</Text>
              <Text variant="secondary" color="$textSecondary">
                Finance, statistics, scales
              </Text>
              <Text variant="secondary" color="$textSecondary">
                Version {Constants.expoConfig?.version}
              </Text>
            </Column>
          </Row>
        </Card>
        <ListCard>
          <TopicRow icon="scale-balance" title="Disclaimer" text={DISCLAIMER} />
          <TopicRow
            icon="lock-outline"
            title="Privacy"
            text="There is no account. Your calculations, history, memory and saved items stay on this device and are never uploaded. To move them to a new phone, save a backup file in Settings."
          />
          <TopicRow
            icon="bullhorn-outline"
            title="Ads"
            text="Only the ad banner uses the network, and it never receives your calculations. Quoin stores no ad data. Every tool works offline."
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
