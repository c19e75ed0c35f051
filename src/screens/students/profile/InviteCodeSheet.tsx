import { showShareError } from "@/components/sharing/shareError";
import { t } from "@lingui/core/macro";

import { useAdapters } from "@/adapters/AdaptersContext";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAcademy } from "@/hooks/account";
import { useRevokeInviteCode } from "@/queries/guardians";
import type { InviteCode } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatDay } from "@/utils/dates";

import { CodeHero } from "./CodeHero";

interface InviteCodeSheetProps {
  inviteCode: InviteCode;
  studentName: string;
  onClose: () => void;
}

/** Returns "ABCD-2345" for "ABCD2345". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function InviteCodeSheet({ inviteCode, studentName, onClose }: InviteCodeSheetProps) {
  const { sharing } = useAdapters();
  const academy = useAcademy();
  const revokeCode = useRevokeInviteCode();
  const code = formatInviteCode(inviteCode.code);
  const validity = t`It works once and expires on ${{ day: formatDay(inviteCode.expires_at) }}.`;
  const invitationText = t`${{ academyName: academy.name }} invites you to follow ${studentName} in the Codetrail app. Sign in with your e-mail address and enter the invite code ${code}.`;

  function confirmRevocation() {
    requestConfirmation({
      title: t`Revoke this code?`,
      message: t`Whoever has it can no longer use it. You can create another one.`,
      confirmLabel: t({ message: "Revoke", context: "invalidate an invite code" }),
      isDestructive: true,
      onConfirm: () => revokeCode.mutate(inviteCode.id),
    });
  }

  return (
    <Sheet overline={studentName} title={t`Invite code`} onClose={onClose}>
      <CodeHero code={code} caption={validity} />
      <Button
        label={t`Share code`}
        icon="share-variant-outline"
        onPress={() =>
          void sharing.shareText(`${invitationText} ${validity}`).catch(showShareError)
        }
      />
      <Button
        label={t`Revoke code`}
        variant="secondary"
        requiresConnection
        isLoading={revokeCode.isPending}
        onPress={confirmRevocation}
      />
    </Sheet>
  );
}
