import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";
import type { StudentProfile } from "@/services/generated/api.schemas";
import { canReadConversations } from "@/utils/accounts";

import { MessagesRow } from "./MessagesRow";

export function RecordsCard({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const { id: studentId, name: studentName } = profile.student;
  const guardians = profile.guardians.filter((guardian) => guardian.consent_status !== "pending");
  const hasConversations = canReadConversations(useAccount(), studentId) && guardians.length > 0;
  return (
    <ListCard>
      {hasConversations && <MessagesRow studentId={studentId} guardians={guardians} />}
      <ListRow
        leading={<IconTile icon="calendar-check-outline" />}
        title={t`Attendance history`}
        description={t`Correct, enter or excuse a day`}
        onPress={() => navigation.navigate("StudentAttendance", { studentId })}
      />
      <ListRow
        leading={<IconTile icon="chart-box-outline" />}
        title={t`Progress`}
        description={t`What parents see`}
        onPress={() => navigation.navigate("StudentProgress", { studentId })}
      />
      <ListRow
        leading={<IconTile icon="rocket-launch-outline" />}
        title={t`Projects`}
        description={t`Add or edit photos, links and code`}
        onPress={() => navigation.navigate("Projects", { studentId, studentName })}
      />
      <ListRow
        leading={<IconTile icon="history" />}
        title={t`Grading history`}
        description={t`Edit or delete results and feedback`}
        onPress={() => navigation.navigate("GradeHistory", { studentId })}
      />
    </ListCard>
  );
}
