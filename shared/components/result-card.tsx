import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";

import { RADII, SPACING } from "@/config/design-tokens";
import { NO_VALUE } from "@/shared/format/format-number";
import { useColors } from "@/shared/theme/use-colors";
import { useFontScale } from "@/shared/theme/use-font-scale";

import { Chip } from "./chip";
import { Figure, type FigureContent } from "./figure";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

/** Holds the empty, solved and failed content of a typical tool, so the fields below stay put. */
const DEFAULT_MIN_HEIGHT = 184;

export interface ResultContent {
  /** One or two main figures. An empty card has `NO_VALUE` as their text. */
  readonly figures: readonly FigureContent[];
  readonly message?: string;
  /** Smaller figures at the foot of the card. */
  readonly details?: readonly FigureContent[];
}

export interface ResultFailure {
  readonly title: string;
  /** The cause, and what to change. */
  readonly message: string;
}

interface ResultCardProps extends ResultContent {
  /** Replaces the figures and the message. */
  readonly failure?: ResultFailure | null;
  readonly examples?: readonly { readonly label: string; readonly onPress: () => void }[];
  readonly minHeight?: number;
  readonly children?: ReactNode;
}

export function ResultCard({
  figures,
  message,
  details = [],
  failure,
  examples = [],
  minHeight = DEFAULT_MIN_HEIGHT,
  children,
}: ResultCardProps): ReactElement {
  const colors = useColors();
  const columnBasis = useColumnBasis(figures);
  const spokenFigures = figures
    .filter((figure) => figure.text !== NO_VALUE)
    .map((figure) => `${figure.label}: ${figure.text}`);
  useAnnouncement(
    failure ? `${failure.title}. ${failure.message}` : spokenFigures.join(". ") || null,
  );

  return (
    <LinearGradient
      colors={[colors.resultGradientStart, colors.resultGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ minHeight, padding: SPACING.lg, borderRadius: RADII.result }}
    >
      {failure ? (
        <FailureMessage {...failure} />
      ) : (
        <>
          <Row flexWrap="wrap" columnGap="$lg" rowGap="$xs" alignItems="flex-end">
            {figures.map((figure, index) => (
              <Column key={index} flexGrow={1} flexBasis={columnBasis} gap={2}>
                <Text variant="overline" color="$resultTextSecondary" aria-hidden>
                  {figure.label}
                </Text>
                <Figure {...figure} variant="mainFigure" color="resultText" />
              </Column>
            ))}
          </Row>
          {message !== undefined && (
            <Text variant="secondary" fontSize={14} lineHeight={19} color="$resultTextSecondary">
              {message}
            </Text>
          )}
          {children}
          {details.length > 0 && <DetailFigures details={details} />}
        </>
      )}
      {examples.length > 0 && (
        <Row flexWrap="wrap" columnGap="$sm" marginTop="auto" paddingTop="$xs" marginBottom={-6}>
          {examples.map((example) => (
            <Chip key={example.label} tone="onResult" {...example} />
          ))}
        </Row>
      )}
    </LinearGradient>
  );
}

/** Returns the flex basis that lays `figures` in three, two or one columns, by their length. */
function useColumnBasis(figures: readonly FigureContent[]): `${number}%` {
  const isLargeText = useFontScale() > 1.3;
  const maxLength = Math.max(...figures.map(({ text }) => text.length));
  if (figures.length === 3 && maxLength <= 11 && !isLargeText) return "25%";
  return maxLength <= 17 ? "40%" : "100%";
}

function FailureMessage({ title, message }: ResultFailure): ReactElement {
  return (
    <Column flexGrow={1} justifyContent="center" gap="$sm">
      <Row gap="$sm">
        <Icon name="alert-circle-outline" color="resultWarning" />
        <Text variant="header" color="$resultText" flex={1}>
          {title}
        </Text>
      </Row>
      <Text color="$resultTextSecondary">{message}</Text>
    </Column>
  );
}

function DetailFigures({ details }: { readonly details: readonly FigureContent[] }): ReactElement {
  const columnBasis = useColumnBasis(details);
  return (
    <Row
      flexWrap="wrap"
      alignItems="flex-end"
      columnGap="$lg"
      rowGap="$sm"
      marginTop="auto"
      paddingTop="$md"
    >
      {details.map((detail) => (
        <Column key={detail.label} flexGrow={1} flexBasis={columnBasis}>
          <Text variant="caption" color="$resultTextSecondary" aria-hidden>
            {detail.label}
          </Text>
          <Figure {...detail} color="resultText" />
        </Column>
      ))}
    </Row>
  );
}
