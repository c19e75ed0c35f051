import type { ComponentProps } from "react";

import type { Pill } from "@/components/ui/Pill";
import type { GuardianInvitationStatus } from "@/services/generated/api.schemas";

export const INVITATION_STATUS_PILLS: Record<
  GuardianInvitationStatus,
  ComponentProps<typeof Pill>
> = {
  not_invited: { label: "Not invited", tone: "neutral" },
  waiting: { label: "Waiting", tone: "warning" },
  sending: { label: "Sending", tone: "info" },
  invited: { label: "Invited", tone: "info" },
  expired: { label: "Expired", tone: "warning" },
  undeliverable: { label: "Not delivered", tone: "error" },
  joined: { label: "Joined", tone: "accent" },
  consented: { label: "Consented", tone: "success" },
};

export function isEmailQueued({ status }: { status: GuardianInvitationStatus }): boolean {
  return status === "waiting" || status === "sending";
}
