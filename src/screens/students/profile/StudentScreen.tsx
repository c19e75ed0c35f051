import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { CardSkeleton, ListSkeleton } from "@/components/states/Skeleton";
import { IconButton } from "@/components/ui/IconButton";
import { useIsAdmin } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useStudentProfileQuery } from "@/queries/students";

import { TimetableSection } from "../timetable/TimetableSection";
import { ArchiveStudentButton, RestoreStudentCard } from "./ArchiveControls";
import { AttentionCard } from "./AttentionCard";
import { DeleteStudentButton } from "./DeleteStudentButton";
import { GuardiansSection } from "./GuardiansSection";
import { MissingConsentCard } from "./MissingConsentCard";
import { RecordsCard } from "./RecordsCard";
import { StudentHero } from "./StudentHero";

export function StudentScreen({ navigation, route }: StackScreenProps<"Student">) {
  const isAdmin = useIsAdmin();
  const query = useStudentProfileQuery(route.params.studentId);
  const student = query.data?.student;
  const editButton = isAdmin && student && (
    <IconButton
      icon="pencil-outline"
      aria-label="Edit student"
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

  return (
    <Screen overline="Student" title={student?.name ?? "Profile"} trailing={editButton}>
      <QueryBody query={query} errorTitle="We couldn’t load this student" skeleton={skeleton}>
        {(profile) => (
          <>
            <StudentHero profile={profile} />
            {profile.student.archived && <RestoreStudentCard student={profile.student} />}
            {!profile.student.archived && profile.is_consent_missing && (
              <MissingConsentCard profile={profile} />
            )}
            <AttentionCard studentId={profile.student.id} attention={profile.attention} />
            <RecordsCard studentId={profile.student.id} />
            <TimetableSection profile={profile} />
            <GuardiansSection profile={profile} />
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
