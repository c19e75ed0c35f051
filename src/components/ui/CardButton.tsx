import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { Button } from "./Button";

/** A write action that shares the width of a card's last row with its siblings. */
export function CardButton(props: ComponentProps<typeof Button>) {
  return (
    <Button variant="secondary" isCompact requiresConnection style={styles.button} {...props} />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "40%" },
});
