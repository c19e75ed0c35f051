import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import type { StudentMeetings } from "@/services/generated/api.schemas";

import { MeetingCard } from "./MeetingCard";

interface MeetingsSectionProps {
  studentId: string;
  studentMeetings: StudentMeetings;
  onBook: () => void;
}

export function MeetingsSection({ studentId, studentMeetings, onBook }: MeetingsSectionProps) {
  const navigation = useNavigation();
  const { meetings, latest_alert: latestAlert } = studentMeetings;
  return (
    <>
      <ShiftGuard>
        {meetings.map((meeting) => (
          <MeetingCard key={meeting.id} meeting={meeting} />
        ))}
      </ShiftGuard>
      {meetings.length > 0 && <TimezoneNote />}
      <Button
        label={t`Book Meeting`}
        icon="calendar-account-outline"
        requiresConnection
        onPress={onBook}
      />
      {latestAlert && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="bell-outline" />}
            title={t`Meeting updates`}
            description={latestAlert.title}
            onPress={() => navigation.navigate("MeetingUpdates", { studentId })}
          />
        </ListCard>
      )}
    </>
  );
}
