import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ChildNumberRow } from "@/components/attendance/ChildNumberRow";
import { ConsentPill } from "@/components/consent/ConsentPill";
import { GuardianPaperConsentRow } from "@/components/consent/GuardianPaperConsentRow";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { CallAcademyButton } from "@/components/ui/CallAcademyButton";
import { ListCard } from "@/components/ui/Card";
import { DownloadRow } from "@/components/ui/DownloadRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import { useWithdrawConsent } from "@/queries/family";
import { useDownloadChildArchive, useShareChildData } from "@/queries/privacy";
import type { Child } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { prependRecordingRule } from "@/utils/consentTexts";

import { PhotoConsentRow } from "./PhotoConsentRow";

export function ChildrenSection() {
  const navigation = useNavigation();
  const account = useAccount();
  const addButton = (
    <Button
      label={t`Add a child`}
      icon="plus"
      variant="text"
      isCompact
      requiresConnection
      onPress={() => navigation.navigate("InviteCode")}
    />
  );
  return (
    <>
      <SectionHeading title={t`Children`} action={addButton} />
      {account.children.map((child) => (
        <ChildCard key={child.id} child={child} />
      ))}
      <CallAcademyButton />
    </>
  );
}

function ChildCard({ child }: { child: Child }) {
  const hasConsent = child.consent_status === "active";
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={child.name} size={40} />}
        title={child.name}
        badge={<ConsentPill status={child.consent_status} />}
      />
      {hasConsent && <ChildNumberRow studentId={child.id} />}
      {hasConsent && <PhotoConsentRow child={child} />}
      {hasConsent && <DownloadDataRow child={child} />}
      {hasConsent && <DownloadArchiveRow child={child} />}
      {child.has_paper_consent && <GuardianPaperConsentRow child={child} />}
      {hasConsent ? <WithdrawConsentRow child={child} /> : <ReviewConsentRow child={child} />}
    </ListCard>
  );
}

function DownloadDataRow({ child }: { child: Child }) {
  const download = useShareChildData(child);
  return (
    <DownloadRow
      icon="tray-arrow-down"
      title={t`Download my child’s data`}
      description={t`All of ${{ name: child.name }}’s records, as an Excel file`}
      isLoading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

function DownloadArchiveRow({ child }: { child: Child }) {
  const download = useDownloadChildArchive(child.id);
  return (
    <DownloadRow
      icon="folder-zip-outline"
      title={t`Download with project files`}
      description={t`The same with photos and code, as a ZIP file`}
      isLoading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

function ReviewConsentRow({ child }: { child: Child }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="shield-check-outline" />}
      title={t`Review consent`}
      aria-label={t`Review consent for ${{ name: child.name }}`}
      onPress={() => navigation.navigate("Consent", { studentId: child.id })}
    />
  );
}

function WithdrawConsentRow({ child }: { child: Child }) {
  const withdrawal = useWithdrawConsent(child.id);

  function confirmWithdrawal() {
    requestConfirmation({
      title: t`Withdraw consent for ${{ name: child.name }}?`,
      message: prependRecordingRule(
        child,
        t`You will no longer see ${{ name: child.name }}’s data or get alerts. Upcoming meetings are cancelled, and any photo consent or paper consent ends. The records are kept, and you can agree again later.`,
      ),
      confirmLabel: t`Withdraw consent`,
      isDestructive: true,
      onConfirm: withdrawal.mutate,
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="shield-off-outline" tone="error" />}
      title={t`Withdraw consent`}
      aria-label={t`Withdraw consent for ${{ name: child.name }}`}
      trailing={null}
      requiresConnection
      disabled={withdrawal.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
