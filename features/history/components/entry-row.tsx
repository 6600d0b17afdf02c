import { memo, type ReactElement } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { RADII } from "@/config/design-tokens";
import { showUndoToast } from "@/core/feedback/toast";
import { openFigureMenu } from "@/shared/components/figure-menu";
import { IconTile } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/layout";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatTextParts } from "@/shared/format/format-number";
import { reloadEntry } from "@/shared/history/reload-entry";
import { TOOL_CATALOG } from "@/shared/navigation/tool-catalog";
import { useColors } from "@/shared/theme/use-colors";
import { useFontScale } from "@/shared/theme/use-font-scale";
import { deleteHistoryEntry, type HistoryEntry } from "@/stores/history-store";
import { useNumberFormat } from "@/stores/settings-store";

import { SwipeToDelete } from "./swipe-to-delete";

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
/** Larger text needs the width of the icon. */
const MAX_FONT_SCALE_WITH_ICON = 1.4;
const ROW_ACTIONS = [
  { name: "delete", label: "Delete" },
  { name: "longpress", label: "Copy" },
];

function deleteEntry(entry: HistoryEntry): void {
  showUndoToast("Calculation deleted", deleteHistoryEntry(entry.id));
}

interface EntryRowProps {
  readonly entry: HistoryEntry;
  readonly isFirstOfDay: boolean;
  readonly isLastOfDay: boolean;
  readonly onSwipeOpen: (row: SwipeableMethods | null) => void;
}

/** One slice of a day's card: the list is flat, so the first and last rows draw the corners. */
export const EntryRow = memo(function EntryRow({
  entry,
  isFirstOfDay,
  isLastOfDay,
  onSwipeOpen,
}: EntryRowProps): ReactElement {
  const colors = useColors();
  const hasIcon = useFontScale() <= MAX_FONT_SCALE_WITH_ICON;
  const { title, icon } = TOOL_CATALOG[entry.tool];
  const summary = formatTextParts(entry.summaryParts, useNumberFormat());
  const time = TIME_FORMAT.format(Date.parse(entry.createdAt));
  const topRadius = isFirstOfDay ? RADII.card : 0;
  const bottomRadius = isLastOfDay ? RADII.card : 0;
  const openCopyMenu = (): void => openFigureMenu({ label: title, text: summary });

  return (
    <Column
      overflow="hidden"
      borderColor="$outline"
      borderWidth={1}
      borderTopWidth={isFirstOfDay ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      <SwipeToDelete itemId={entry.id} onOpen={onSwipeOpen} onDelete={() => deleteEntry(entry)}>
        <Touchable
          feedback="highlight"
          accessibilityLabel={`${title}: ${summary}`}
          accessibilityHint={`Saved at ${time}. Opens the tool with these inputs.`}
          accessibilityActions={ROW_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" ? deleteEntry(entry) : openCopyMenu()
          }
          onPress={() => void reloadEntry(entry)}
          onLongPress={openCopyMenu}
          style={{ backgroundColor: colors.surface }}
        >
          <Row gap="$md" paddingHorizontal="$lg" paddingVertical="$md">
            {hasIcon && <IconTile name={icon} size={38} />}
            <Column flex={1} gap={3}>
              <Row columnGap="$sm" flexWrap="wrap" justifyContent="space-between">
                <Text variant="secondary" color="$textSecondary" flexShrink={1}>
                  {title}
                </Text>
                <Text variant="caption" lineHeight={18} color="$textSecondary">
                  {time}
                </Text>
              </Row>
              <Summary text={summary} />
            </Column>
          </Row>
        </Touchable>
      </SwipeToDelete>
    </Column>
  );
});

/** Wraps between clauses first, so that a figure stays beside its name. */
function Summary({ text }: { readonly text: string }): ReactElement {
  const clauses = text.split(" · ");
  return (
    <Row flexWrap="wrap" columnGap="$sm">
      {clauses.map((clause, index) => (
        <Text key={index} variant="smallFigure" fontSize={14} flexShrink={1}>
          {index < clauses.length - 1 ? `${clause}\u00a0·` : clause}
        </Text>
      ))}
    </Row>
  );
}
