import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAccount } from "@/hooks/account";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { updateCachedAccount, updateCachedChild } from "@/services/account";
import * as api from "@/services/generated/api";
import type {
  Child,
  ConsentInput,
  InviteCodeRedemption,
  LinkedChild,
  PhotoConsentInputAnswer,
} from "@/services/generated/api.schemas";
import { getLanguage } from "@/state/languageStore";
import { selectChild, useSessionStore } from "@/state/sessionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { hasConsentedChild } from "@/utils/accounts";
import { PHOTO_CONSENT_TEXT_VERSION } from "@/utils/consentTexts";

const PHOTO_ANSWER_MESSAGES: Record<PhotoConsentInputAnswer, MessageDescriptor> = {
  agree: msg`You have allowed project photos.`,
  refuse: msg`No photos will be added.`,
  skip: msg`You can allow photos later in Settings.`,
};

/** Links the code's child to the account and selects that child. */
export function redeemInviteCode(redemption: InviteCodeRedemption): Promise<Child> {
  return performWrite(api.redeemInviteCode(redemption).then(addLinkedChild));
}

async function addLinkedChild({ academy, ...child }: LinkedChild): Promise<Child> {
  await updateCachedAccount(({ children }) => ({
    role: "parent",
    academy,
    children: children.some(({ id }) => id === child.id) ? children : [...children, child],
  }));
  selectChild(child.id);
  return child;
}

export function grantConsent(studentId: string, input: ConsentInput): Promise<void> {
  return performWrite(
    api
      .grantConsent(studentId, input)
      .then(() => updateCachedChild(studentId, { consent_status: "active" })),
  );
}

export function useAnswerPhotoConsent(
  studentId: string,
  answer: PhotoConsentInputAnswer,
  onSuccess?: () => void,
) {
  return useActionMutation(
    async () => {
      const input = {
        answer,
        text_version: PHOTO_CONSENT_TEXT_VERSION,
        text_language: getLanguage(),
      };
      await updateCachedChild(studentId, await api.answerPhotoConsent(studentId, input));
    },
    () => {
      onSuccess?.();
      showSnackbar(t(PHOTO_ANSWER_MESSAGES[answer]));
    },
  );
}

export function useWithdrawConsent(studentId: string) {
  return useActionMutation(
    async () => {
      await api.withdrawConsent(studentId);
      await updateCachedChild(studentId, { consent_status: "withdrawn", has_paper_consent: false });
    },
    () => showSnackbar(t`You have withdrawn your consent.`),
  );
}

export function useEndPaperConsent(studentId: string) {
  return useActionMutation(
    async () => {
      await api.removePaperConsent(studentId);
      await updateCachedChild(studentId, { has_paper_consent: false });
    },
    () => showSnackbar(t`The paper consent has ended.`),
  );
}

/**
 * Opens Consent for a pending child when the parent tabs appear. A restart opens it only if there
 * is nothing else to show, so a parent who declined for one child is not asked every time.
 * Call it above the stack navigator, which discards navigation from its screens' mount effects.
 */
export function usePendingConsentPrompt(): void {
  const navigation = useNavigation();
  const account = useAccount();
  const isNewSession = useSessionStore((state) => state.isNewSession);

  const openPendingConsent = useEffectEvent(() => {
    const pendingChild = account.children.find((child) => child.consent_status === "pending");
    if (pendingChild && (isNewSession || !hasConsentedChild(account))) {
      navigation.navigate("Consent", { studentId: pendingChild.id });
    }
  });

  useEffect(() => {
    if (account.role === "parent") {
      openPendingConsent();
    }
  }, [account.role]);
}
