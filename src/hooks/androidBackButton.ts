import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

export function useAndroidBackButton(onPress: () => void): void {
  // BackHandler calls the newest listener first. Subscribe only on mount, so that a dialog opened
  // above the caller receives the event before the caller does.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
