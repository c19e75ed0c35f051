import { useMutation, useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import * as api from "@/services/generated/api";
import { endKioskSession, sendKioskRequest, setKioskLanguage } from "@/services/kioskSession";
import { invalidateAllQueries } from "@/services/queryClient";
import { hasErrorStatus } from "@/utils/apiError";

// Each refetch also updates the kiosk's `last_contact_at`.
const REFETCH_INTERVAL_MS = 60_000;
const DISABLED_REFETCH_INTERVAL_MS = 5_000;

const VISIT_REQUESTS = {
  lookup: api.lookUpNumber,
  arrival: api.recordKioskArrival,
  departure: api.recordKioskDeparture,
};

export type VisitAction = keyof typeof VISIT_REQUESTS;

export function useKeypadQuery() {
  const adapters = useAdapters();
  return useQuery({
    queryKey: ["keypad"],
    async queryFn() {
      const keypad = await sendKioskRequest(api.getKeypad);
      await setKioskLanguage(keypad.language, adapters);
      return keypad;
    },
    refetchInterval: ({ state }) =>
      state.error || state.data?.paused_until ? DISABLED_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS,
  });
}

export function useVisitMutation() {
  return useMutation({
    mutationFn: ({ action, number }: { action: VisitAction; number: string }) =>
      sendKioskRequest((options) => VISIT_REQUESTS[action]({ number }, options)),
    onError(error) {
      if (hasErrorStatus(error, [429])) {
        void invalidateAllQueries();
      }
    },
  });
}

export function useEndKioskSession() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: () => endKioskSession(adapters) });
}
