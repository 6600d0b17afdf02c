import { BottomSheetBackdrop, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";

import { Column } from "./layout";

// The library's own background and handle are screen-reader stops that have no action.

export function Background(): ReactElement {
  return (
    <Column
      position="absolute"
      top={0}
      bottom={0}
      left={0}
      right={0}
      pointerEvents="none"
      backgroundColor="$background"
      borderColor="$outline"
      borderWidth={1}
      borderBottomWidth={0}
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
    />
  );
}

export function Handle(): ReactElement {
  return (
    <Column alignItems="center" paddingVertical={10}>
      <Column width={36} height={4} borderRadius="$full" backgroundColor="$switchTrack" />
    </Column>
  );
}

const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, accessible: false };

export function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} />;
}

export function LockedBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}
