import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useActionMutation } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type { InviteCode } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function useCreateInviteCode(studentId: string, onCreated: (code: InviteCode) => void) {
  // The id changes only after a success, so a retry creates no second code.
  const [id, setId] = useState(() => randomUUID());
  return useActionMutation(
    () => api.createInviteCode(studentId, { id }),
    (inviteCode) => {
      setId(randomUUID());
      onCreated(inviteCode);
    },
  );
}

export function useRevokeInviteCode() {
  return useActionMutation(
    (inviteCodeId: string) => api.revokeInviteCode(inviteCodeId),
    () => showSnackbar(t`Code revoked`),
  );
}

export function useUnlinkGuardian(guardianLinkId: string) {
  return useActionMutation(
    () => api.unlinkGuardian(guardianLinkId),
    () => showSnackbar(t`Guardian removed`),
  );
}
