import { t } from "@lingui/core/macro";

import { CareNoteBanner } from "@/components/contacts/CareNoteBanner";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { CardSkeleton, ListSkeleton } from "@/components/states/Skeleton";
import { IconButton } from "@/components/ui/IconButton";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useIsAdmin } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useStudentProfileQuery } from "@/queries/students";
import type { StudentProfile } from "@/services/generated/api.schemas";
import { useIsOffline } from "@/state/connectionStore";
import { formatAge, formatBirthDate } from "@/utils/ages";
import { getSchoolLevelLabel } from "@/utils/schoolLevels";
import { joinDetails } from "@/utils/text";

import { ContactsSection } from "../contacts/ContactsSection";
import { TimetableSection } from "../timetable/TimetableSection";
import { ArchiveStudentButton, RestoreStudentCard } from "./ArchiveControls";
import { AttentionCard } from "./AttentionCard";
import { DeleteStudentButton } from "./DeleteStudentButton";
import { GuardiansSection } from "./GuardiansSection";
import { MissingConsentCard } from "./MissingConsentCard";
import { NextCourseCard } from "./NextCourseCard";
import { RecordsCard } from "./RecordsCard";
import { StudentNumberCard } from "./StudentNumberCard";
import { SummaryCard } from "./SummaryCard";

export function StudentScreen({ navigation, route }: StackScreenProps<"Student">) {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const query = useStudentProfileQuery(route.params.studentId);
  const student = query.data?.student;
  const editButton = isAdmin && student && (
    <IconButton
      icon="pencil-outline"
      aria-label={t`Edit student`}
      requiresConnection
      onPress={() => navigation.navigate("EditStudent", { student })}
    />
  );
  const skeleton = (
    <>
      <CardSkeleton height={96} />
      <ListSkeleton rowCount={2} />
      <ListSkeleton rowCount={3} />
    </>
  );

  function editCareNote(profile: StudentProfile) {
    navigation.navigate("CareNoteForm", { student: profile.student, careNote: profile.care_note });
  }

  return (
    <Screen
      overline={query.data ? describeStudent(query.data) : t`Student`}
      title={student?.name ?? t`Profile`}
      trailing={editButton}
    >
      <QueryBody query={query} errorTitle={t`We couldn’t load this student`} skeleton={skeleton}>
        {(profile) => (
          <>
            {profile.care_note.text !== "" && (
              <CareNoteBanner
                text={profile.care_note.text}
                onEdit={isOffline ? undefined : () => editCareNote(profile)}
              />
            )}
            {profile.student.archived && <RestoreStudentCard student={profile.student} />}
            {!profile.student.archived && profile.is_consent_missing && (
              <MissingConsentCard profile={profile} />
            )}
            <SummaryCard profile={profile} />
            <NextCourseCard profile={profile} />
            <AttentionCard studentId={profile.student.id} attention={profile.attention} />
            <TimetableSection profile={profile} />
            <ContactsSection profile={profile} />
            <SectionHeading title={t`Records`} />
            <RecordsCard profile={profile} />
            <StudentNumberCard profile={profile} />
            <GuardiansSection profile={profile} />
            <Text variant="caption" color="textSecondary" isCentered>
              {formatBirthDate(profile.student.birth_date)}
            </Text>
            {isAdmin && !profile.student.archived && (
              <ArchiveStudentButton student={profile.student} />
            )}
            {isAdmin && !profile.has_records && <DeleteStudentButton student={profile.student} />}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function describeStudent({ student, age }: StudentProfile): string {
  return joinDetails(formatAge(age), getSchoolLevelLabel(student.school_level));
}
