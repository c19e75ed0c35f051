import { t } from "@lingui/core/macro";

import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { AdminDeletionRequest } from "@/services/generated/api.schemas";
import { getRecordingRule } from "@/utils/consentTexts";

/** The guardians of the student to delete, or the children of the account to delete. */
export function AffectedLinks({ request }: { request: AdminDeletionRequest }) {
  const links = request.guardian_links;
  const isForStudent = request.student_id !== null;
  const isRequesterLinked = links.some((link) => link.guardian_email === request.requester_email);
  return (
    <>
      {isForStudent && !isRequesterLinked && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message={t`The parent who asked is no longer linked to this student.`}
        />
      )}
      {!isForStudent && links.length > 0 && (
        <Banner tone="warning" icon="shield-alert-outline" message={getRecordingRule()} />
      )}
      {links.length > 0 && (
        <>
          <SectionHeading title={isForStudent ? t`Linked guardians` : t`Linked children`} />
          <ListCard>
            {links.map((link) => {
              const name = isForStudent
                ? link.guardian_name || link.guardian_email
                : link.student_name;
              return (
                <ListRow
                  key={link.id}
                  leading={<Avatar name={name} size={40} />}
                  title={name}
                  description={isForStudent && link.guardian_name ? link.guardian_email : undefined}
                  badge={isForStudent && <Pill label={link.relation} tone="neutral" />}
                />
              );
            })}
          </ListCard>
        </>
      )}
    </>
  );
}
