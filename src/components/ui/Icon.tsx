import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { type ColorName, useColors } from "@/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
