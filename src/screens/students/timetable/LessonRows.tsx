import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { BookingRequest } from "@/components/bookings/bookingRequests";
import { BookingSheet } from "@/components/bookings/BookingSheet";
import { describeMakeupCause } from "@/components/bookings/makeupText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Makeup, Student } from "@/services/generated/api.schemas";

export function DueMakeupsRow({ student, makeups }: { student: Student; makeups: Makeup[] }) {
  const [request, setRequest] = useState<BookingRequest | null>(null);
  return (
    <>
      <ListRow
        leading={<IconTile icon="calendar-refresh-outline" tone="info" />}
        title={plural(
          { lessonCount: makeups.length },
          { one: "# lesson to make up", other: "# lessons to make up" },
        )}
        description={makeups.map(describeMakeupCause).join("\n")}
        accessory={
          <Button
            label={t`Book`}
            aria-label={t`Book a make-up`}
            variant="secondary"
            isCompact
            requiresConnection
            onPress={() => setRequest({ kind: "makeup", student, originals: makeups })}
          />
        }
      />
      {request && <BookingSheet request={request} onClose={() => setRequest(null)} />}
    </>
  );
}

export function UpcomingLessonsRow({ student }: { student: Student }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="calendar-arrow-right" />}
      title={t`Upcoming lessons`}
      description={t`Move one, or book another`}
      onPress={() =>
        navigation.navigate("StudentLessons", { studentId: student.id, studentName: student.name })
      }
    />
  );
}
