import { Children, isValidElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

// Exceeds the time that a person needs to notice a change and stop a tap.
const GUARD_DURATION_MS = 500;

/**
 * Returns a function from a row's index to its style. The style makes a row that has just moved
 * ignore touches, because a tap on it was aimed at the row that was there before.
 */
export function useShiftGuard(rowKeys: (string | null)[]): (index: number) => ViewStyle | false {
  const [previousKeys, setPreviousKeys] = useState(rowKeys);
  const [firstShiftedIndex, setFirstShiftedIndex] = useState(Infinity);

  const changedIndex = previousKeys.findIndex((key, index) => key !== rowKeys[index]);
  if (changedIndex !== -1) {
    setFirstShiftedIndex(Math.min(firstShiftedIndex, changedIndex));
  }
  if (changedIndex !== -1 || rowKeys.length > previousKeys.length) {
    setPreviousKeys(rowKeys);
  }

  // `previousKeys` is a dependency, so that each further change restarts the timeout.
  useEffect(() => {
    if (firstShiftedIndex !== Infinity) {
      const timeoutId = setTimeout(() => setFirstShiftedIndex(Infinity), GUARD_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [firstShiftedIndex, previousKeys]);

  return (index) => index >= firstShiftedIndex && styles.shiftedRow;
}

/** Applies `useShiftGuard` to `children`, which their keys identify. */
export function ShiftGuard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  const getGuardStyle = useShiftGuard(rows.map((row) => row.key));
  return rows.map((row, index) => (
    <View key={row.key} style={getGuardStyle(index)}>
      {row}
    </View>
  ));
}

const styles = StyleSheet.create({
  shiftedRow: { pointerEvents: "none" },
});
