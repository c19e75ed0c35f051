import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { addSnackbarOffset } from "@/state/snackbarStore";

/** Keeps the snackbar above a bottom bar of `barHeight` while the bar's screen is focused. */
export function useSnackbarOffset(barHeight: number): void {
  const offset = useIsFocused() ? barHeight : 0;
  useEffect(() => {
    addSnackbarOffset(offset);
    return () => addSnackbarOffset(-offset);
  }, [offset]);
}
