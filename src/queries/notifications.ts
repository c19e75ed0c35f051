import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { Push } from "@/adapters/push";
import { useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import { encryptedStorage } from "@/services/encryptedStorage";
import * as api from "@/services/generated/api";
import { startPushRegistration } from "@/services/pushRegistration";

const PROMPT_ANSWERED_ITEM = "push-prompt-answered";

type PushStatus = "enabled" | "disabled" | "unprompted";

/** The query is refetched on return to the foreground, which detects a changed system setting. */
export function usePushStatus(): PushStatus | undefined {
  const { push } = useAdapters();
  return useQuery({ queryKey: ["push-status"], queryFn: () => getPushStatus(push) }).data;
}

/** Shows the system's prompt, or the system settings once the prompt is no longer available. */
export function useEnablePush() {
  const { push } = useAdapters();
  return useActionMutation(async () => {
    const permission = await push.getPermission();
    await (permission === "denied" ? push.openSystemSettings() : push.requestPermission());
    await markPromptAnswered();
  });
}

export function useDismissPushPrompt() {
  return useActionMutation(markPromptAnswered);
}

export function usePushRegistration(): void {
  const { push } = useAdapters();
  const status = usePushStatus();
  useEffect(() => {
    if (status !== undefined) {
      return startPushRegistration(push, { isEnabled: status === "enabled" });
    }
  }, [push, status]);
}

export function useNotificationPreferencesQuery() {
  return useScreenQuery({
    queryKey: ["notification-preferences"],
    queryFn: () => api.listNotificationPreferences(),
  });
}

export function useSetNotificationPreference() {
  return useActionMutation(api.setNotificationPreference);
}

async function getPushStatus(push: Push): Promise<PushStatus> {
  const permission = await push.getPermission();
  if (permission === "granted") {
    return "enabled";
  }
  const isPromptAnswered = (await encryptedStorage.getItem(PROMPT_ANSWERED_ITEM)) !== null;
  return permission === "requestable" && !isPromptAnswered ? "unprompted" : "disabled";
}

function markPromptAnswered(): Promise<void> {
  return encryptedStorage.setItem(PROMPT_ANSWERED_ITEM, "true");
}
