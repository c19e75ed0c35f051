import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** The iOS counterpart of `aria-live`, which only Android implements. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

/** Announces `message` when it appears or changes, unless its screen is hidden. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  const isScreenVisible = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (message !== undefined && isScreenVisible()) {
      announceMessage(message);
    }
  }, [message]);
}

/** Like `useAnnouncement`, but skips the `message` of the first render. */
export function useChangeAnnouncement(message: string): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) {
    setHasChanged(true);
  }
  useAnnouncement(hasChanged ? message : undefined);
}
