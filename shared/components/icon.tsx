import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorName } from "@/config/design-tokens";
import { useColors } from "@/shared/theme/use-colors";

import { Row } from "./layout";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control around it carries the spoken label. */
export function Icon({ name, size = 22, color = "primary" }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({ name, size = 44 }: Omit<IconProps, "color">): ReactElement {
  return (
    <Row
      width={size}
      height={size}
      justifyContent="center"
      borderRadius={size * 0.28}
      backgroundColor="$primaryContainer"
    >
      <Icon name={name} size={size / 2} />
    </Row>
  );
}
