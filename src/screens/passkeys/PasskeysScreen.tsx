import { t } from "@lingui/core/macro";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { ListSkeleton } from "@/components/states/Skeleton";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useDeletePasskey, usePasskeysQuery } from "@/queries/passkeys";
import type { Passkey } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatFullDate } from "@/utils/dates";

import { AddPasskeyButton } from "./AddPasskeyButton";

export function PasskeysScreen() {
  const query = usePasskeysQuery();
  return (
    <Screen overline={t`Settings`} title={t`Passkeys`} footer={<AddPasskeyButton />}>
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load your passkeys`}
        skeleton={<ListSkeleton rowCount={2} />}
        items={query.data}
        layout="rows"
        renderItem={(passkey) => <PasskeyRow key={passkey.id} passkey={passkey} />}
        emptyState={
          <EmptyState
            icon="fingerprint"
            title={t`No passkeys yet`}
            message={t`Add one to sign in with your face, fingerprint or screen lock instead of an e-mail code.`}
          />
        }
      />
    </Screen>
  );
}

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const deletePasskey = useDeletePasskey();
  const creation = t`Added ${{ date: formatFullDate(passkey.created_at) }}`;
  const lastUse = passkey.last_used_at
    ? t`Last used ${{ date: formatFullDate(passkey.last_used_at) }}`
    : t`Not used yet`;

  function confirmRemoval() {
    requestConfirmation({
      title: t`Remove this passkey?`,
      message: t`It stops working for Codetrail. You can still sign in with an e-mail code.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm: () => deletePasskey.mutate(passkey.id),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="key-variant" />}
      title={passkey.name}
      description={`${creation}\n${lastUse}`}
      trailing={
        <IconButton
          icon="trash-can-outline"
          aria-label={t`Remove ${{ passkeyName: passkey.name }}`}
          variant="trailing"
          requiresConnection
          disabled={deletePasskey.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
