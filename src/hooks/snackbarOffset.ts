import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { addSnackbarOffset, type BottomBar } from "@/state/snackbarStore";

/** Keeps the snackbar above `bar` while the bar's screen is focused. */
export function useSnackbarOffset(bar: BottomBar, barHeight: number): void {
  const offset = useIsFocused() ? barHeight : 0;
  useEffect(() => {
    addSnackbarOffset(bar, offset);
    return () => addSnackbarOffset(bar, -offset);
  }, [bar, offset]);
}
