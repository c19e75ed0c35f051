import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useAccount, useIsAdmin } from "@/hooks/account";
import { useDismissPushPrompt, useEnablePush, usePushStatus } from "@/queries/notifications";
import { hasConsentedChild } from "@/utils/accounts";

/** Gives the reason for push permission before the system asks. A parent sees it after consent. */
export function PushPrompt() {
  const account = useAccount();
  const status = usePushStatus();
  const enablePush = useEnablePush();
  const dismissPrompt = useDismissPushPrompt();
  const isParent = account.role === "parent";
  const hasConsented = hasConsentedChild(account);
  if (status !== "unprompted" || (isParent && !hasConsented)) {
    return null;
  }
  return (
    <Sheet
      overline={t`Notifications`}
      title={t`Know right away`}
      onClose={() => dismissPrompt.mutate()}
    >
      {isParent ? <ParentReasons /> : <StaffReasons />}
      <Text variant="caption" color="textSecondary" isCentered>
        {t`You can change this at any time in Settings.`}
      </Text>
      <Button
        label={t`Turn on notifications`}
        icon="bell-ring-outline"
        isLoading={enablePush.isPending}
        onPress={() => enablePush.mutate()}
      />
      <Button label={t`Not now`} variant="text" isCompact onPress={() => dismissPrompt.mutate()} />
    </Sheet>
  );
}

function ParentReasons() {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="map-marker-check-outline" tone="success" />}
        title={t`Arrived and left`}
        description={t`The moment your child checks in or out.`}
      />
      <ListRow
        leading={<IconTile icon="clock-alert-outline" tone="warning" />}
        title={t`Late or absent`}
        description={t`An alert within a minute.`}
      />
      <ListRow
        leading={<IconTile icon="bullhorn-outline" tone="info" />}
        title={t`News from the academy`}
        description={t`Feedback, meetings and closures.`}
      />
    </ListCard>
  );
}

function StaffReasons() {
  const isAdmin = useIsAdmin();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="forum-outline" tone="success" />}
        title={t`Messages`}
        description={t`When a parent writes, within message hours.`}
      />
      <ListRow
        leading={<IconTile icon="calendar-account-outline" tone="info" />}
        title={t`Meetings`}
        description={t`When a parent requests or cancels one.`}
      />
      {isAdmin && (
        <ListRow
          leading={<IconTile icon="delete-clock-outline" tone="warning" />}
          title={t`Deletion requests`}
          description={t`Each must be closed within 30 days.`}
        />
      )}
    </ListCard>
  );
}
