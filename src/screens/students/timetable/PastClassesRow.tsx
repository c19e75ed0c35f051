import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { StudentEnrollment } from "@/services/generated/api.schemas";
import { formatFullDate, formatRange } from "@/utils/dates";
import { formatWeekdays } from "@/utils/schedules";
import { joinDetails } from "@/utils/text";

interface PastClassesRowProps {
  studentName: string;
  /** The finished enrollments, the earliest first. */
  enrollments: StudentEnrollment[];
}

export function PastClassesRow({ studentName, enrollments }: PastClassesRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const latestFirst = [...enrollments].reverse();
  const classNames = new Set(latestFirst.map((enrollment) => enrollment.class_name));
  return (
    <>
      <ListRow
        leading={<IconTile icon="history" tone="neutral" />}
        title={t`Earlier classes`}
        description={[...classNames].join(", ")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet overline={studentName} title={t`Earlier classes`} onClose={() => setIsOpen(false)}>
          <ListCard>
            {latestFirst.map((enrollment) => (
              <ListRow
                key={enrollment.id}
                title={enrollment.class_name}
                description={describeEnrollment(enrollment)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

function describeEnrollment(enrollment: StudentEnrollment): string {
  const { course_title, own_weekdays, started_at, ended_at } = enrollment;
  return joinDetails(
    course_title !== enrollment.class_name && course_title,
    own_weekdays && formatWeekdays(own_weekdays),
    formatRange(formatFullDate(started_at), formatFullDate(ended_at ?? started_at)),
  );
}
