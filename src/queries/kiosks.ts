import { t } from "@lingui/core/macro";

import { useAdapters } from "@/adapters/AdaptersContext";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import * as api from "@/services/generated/api";
import type { Kiosk, KioskEdit, KioskInput } from "@/services/generated/api.schemas";
import { startKioskSession } from "@/services/kioskSession";
import { showSnackbar } from "@/state/snackbarStore";

// A change of `last_contact_at` or `is_online` emits no event.
const REFETCH_INTERVAL_MS = 60_000;

export function useKiosksQuery() {
  return useScreenQuery({
    queryKey: ["kiosks"],
    queryFn: () => api.listKiosks(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function fetchKiosk({ id }: Kiosk) {
  return api.getKiosk(id);
}

export function useKioskSetup(): (input: KioskInput) => Promise<void> {
  const adapters = useAdapters();
  return async (input) => {
    const { token } = await api.createKiosk(input);
    await startKioskSession(token, adapters);
  };
}

export function renameKiosk(kioskId: string, edit: KioskEdit) {
  return performWrite(api.renameKiosk(kioskId, edit));
}

export function useResumeKiosk(onResumed: () => void) {
  return useActionMutation(api.resumeKiosk, () => {
    showSnackbar(t`The keypad works again within a few seconds`);
    onResumed();
  });
}

export function useRevokeKiosk() {
  return useActionMutation(api.revokeKiosk, () => showSnackbar(t`Kiosk revoked`));
}

export function useReplaceStudentNumber(studentId: string) {
  return useActionMutation(
    (number: string | null) => api.replaceStudentNumber(studentId, { replaced_number: number }),
    ({ number }) => showSnackbar(t`The new number is ${number}`),
  );
}
