import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { GuardianInvitationStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

const STATUS_PILLS: Record<GuardianInvitationStatus, { label: MessageDescriptor; tone: Tone }> = {
  not_invited: { label: msg`Not invited`, tone: "neutral" },
  waiting: {
    label: msg({ message: "Waiting", context: "status of an invitation" }),
    tone: "warning",
  },
  sending: { label: msg`Sending`, tone: "info" },
  invited: { label: msg`Invited`, tone: "info" },
  expired: { label: msg`Expired`, tone: "warning" },
  undeliverable: { label: msg`Not delivered`, tone: "error" },
  joined: { label: msg({ message: "Joined", context: "status of an invitation" }), tone: "accent" },
  consented: { label: msg`Consented`, tone: "success" },
};

export function getInvitationStatusLabel(status: GuardianInvitationStatus): string {
  return t(STATUS_PILLS[status].label);
}

export function getInvitationPill(status: GuardianInvitationStatus): { label: string; tone: Tone } {
  return { label: getInvitationStatusLabel(status), tone: STATUS_PILLS[status].tone };
}

export function isEmailQueued({ status }: { status: GuardianInvitationStatus }): boolean {
  return status === "waiting" || status === "sending";
}
