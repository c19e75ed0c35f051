import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";

interface SharedValueButtonProps {
  label: string;
  ownValue: string | null;
  sharedValue: string;
  onChange: (ownValue: null) => void;
}

/** Replaces a student's own value with that of "For everyone", if they differ. */
export function SharedValueButton({
  label,
  ownValue,
  sharedValue,
  onChange,
}: SharedValueButtonProps) {
  if (ownValue === null || ownValue === sharedValue || sharedValue === "") {
    return null;
  }
  return (
    <Button
      label={t`Same as everyone`}
      aria-label={t`Same as everyone: ${label}`}
      icon="undo"
      variant="text"
      isCompact
      style={styles.button}
      onPress={() => onChange(null)}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
});
