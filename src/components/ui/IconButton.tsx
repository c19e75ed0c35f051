import { StyleSheet } from "react-native";

import { radii, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { type ControlProps, Touchable } from "./Touchable";

interface IconButtonProps extends ControlProps {
  icon: IconName;
  "aria-label": string;
  /** "trailing" ends a list row, with its icon aligned to the chevrons of other rows. */
  variant?: "surface" | "hero" | "plain" | "trailing";
}

export function IconButton({ icon, variant = "surface", style, ...controlProps }: IconButtonProps) {
  const colors = useColors();
  const variantStyles = {
    surface: { backgroundColor: colors.surface, borderColor: colors.border },
    hero: { backgroundColor: colors.heroFill, borderColor: colors.heroBorder },
    plain: { borderWidth: 0 },
    trailing: { borderWidth: 0, marginHorizontal: -10 },
  };
  return (
    <Touchable {...controlProps} style={[styles.button, variantStyles[variant], style]}>
      <Icon name={icon} size={22} color={variant === "hero" ? "onHero" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
