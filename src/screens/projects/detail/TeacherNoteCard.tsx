import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { LinkedText } from "@/components/ui/LinkedText";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { Project } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";
import { formatUnitLabel } from "@/utils/units";

export function TeacherNoteCard({ project }: { project: Project }) {
  const teacherName = project.teacher_name ?? t`Former teacher`;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={teacherName} />}
        title={teacherName}
        description={formatDay(project.date)}
        badge={<Pill label={formatUnitLabel(project.unit)} />}
      />
      {project.note !== "" && <LinkedText style={styles.note}>{project.note}</LinkedText>}
    </Card>
  );
}

// The row's own vertical padding of 10 counts toward the card's.
const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  note: { paddingBottom: 10 },
});
