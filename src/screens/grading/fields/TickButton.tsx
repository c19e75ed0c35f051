import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ControlProps, Touchable } from "@/components/ui/Touchable";
import { radii, spacing, useColors } from "@/theme";

interface TickButtonProps extends ControlProps {
  label: string;
  isTicked: boolean;
  /** Draws an empty box while it is not ticked, for a label that names no action. */
  hasBox?: boolean;
}

export function TickButton({ label, isTicked, hasBox, style, ...controlProps }: TickButtonProps) {
  const colors = useColors();
  const colorStyle = isTicked
    ? { backgroundColor: colors.selected, borderColor: colors.selected }
    : { borderColor: colors.controlBorder };
  return (
    <Touchable
      {...controlProps}
      role="checkbox"
      aria-checked={isTicked}
      style={[styles.button, colorStyle, style]}
    >
      {isTicked && <Icon name="check-bold" color="onSelected" size={16} />}
      {!isTicked && hasBox && (
        <Icon name="checkbox-blank-outline" color="textSecondary" size={16} />
      )}
      <Text variant="captionBold" color={isTicked ? "onSelected" : "text"}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
