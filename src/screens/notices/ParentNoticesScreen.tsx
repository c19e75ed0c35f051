import { t } from "@lingui/core/macro";
import { useState } from "react";

import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { listNoticeTypeOptions } from "@/components/notices/noticeTypes";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { EmptyState } from "@/components/states/EmptyState";
import { PushDisabledBanner } from "@/components/states/PushDisabledBanner";
import { Button } from "@/components/ui/Button";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAcademy, useAccount } from "@/hooks/account";
import { useInboxQuery, useMarkInboxRead } from "@/queries/inbox";
import type { GetInboxType } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import { hasConsentedChild } from "@/utils/accounts";
import { formatNumber } from "@/utils/text";

import { InboxCard } from "./InboxCard";

type TypeFilter = GetInboxType | undefined;

export function ParentNoticesScreen() {
  // The feed covers all children, so it needs consent for any one, not for the selected one.
  const hasConsent = hasConsentedChild(useAccount());
  return hasConsent ? <Inbox /> : <ConsentGuard title={t`Notices`}>{() => <Inbox />}</ConsentGuard>;
}

function Inbox() {
  const academy = useAcademy();
  const unreadCount = useAccount().unread_notice_count;
  const [typeFilter, setTypeFilter] = useState<TypeFilter>(undefined);
  const query = useInboxQuery(typeFilter);
  return (
    <Screen
      overline={academy.name}
      title={t`Notices`}
      leading={null}
      trailing={<SettingsButton />}
      toolbar={
        <>
          <FilterChips
            aria-label={t`Type`}
            options={listFilterOptions()}
            value={typeFilter}
            onChange={setTypeFilter}
          />
          <PushDisabledBanner action="enablePush" />
        </>
      }
    >
      <QueryList
        // The key resets the scroll position for each filter.
        key={typeFilter}
        query={query}
        items={query.data}
        layout="cards"
        newItemLabel={t`New notice`}
        errorTitle={t`We couldn’t load the notices`}
        header={
          typeFilter === undefined && unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />
        }
        emptyState={
          <EmptyInbox typeFilter={typeFilter} onShowAll={() => setTypeFilter(undefined)} />
        }
        renderItem={(item) => <InboxCard item={item} />}
      />
    </Screen>
  );
}

function UnreadSummary({ unreadCount }: { unreadCount: number }) {
  const markAllRead = useMarkInboxRead();
  const markAllButton = (
    <Button
      label={t`Mark all read`}
      icon="check-all"
      variant="text"
      isCompact
      requiresConnection
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );
  const title = t`${{ unreadCount: formatNumber(unreadCount) }} unread`;
  return <SectionHeading title={title} action={markAllButton} />;
}

function EmptyInbox({ typeFilter, onShowAll }: { typeFilter: TypeFilter; onShowAll: () => void }) {
  const isOffline = useIsOffline();
  if (typeFilter === undefined) {
    return (
      <EmptyState
        icon="bullhorn-outline"
        title={t`No notices yet`}
        message={t`Closures, materials and other news from the academy appear here.`}
      />
    );
  }
  const showAllButton = <Button label={t`Show all`} variant="secondary" onPress={onShowAll} />;
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t`None saved on this phone`}
        message={t`Reconnect to check for more of this type.`}
        action={showAllButton}
      />
    );
  }
  if (typeFilter === "alert") {
    return (
      <EmptyState
        icon="clock-check-outline"
        title={t`No alerts`}
        message={t`If your child is ever late or absent, the alert appears here.`}
        action={showAllButton}
      />
    );
  }
  if (typeFilter === "timetable") {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t`No timetable changes`}
        message={t`If a lesson of your child is added, moved or cancelled, it appears here.`}
        action={showAllButton}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-variant"
      title={t`No notices of this type`}
      message={t`They appear here as soon as the academy posts one.`}
      action={showAllButton}
    />
  );
}

function listFilterOptions(): Option<TypeFilter>[] {
  return [
    { value: undefined, label: t`All` },
    { value: "alert", label: t`Alerts` },
    { value: "timetable", label: t`Timetable` },
    ...listNoticeTypeOptions(),
  ];
}
