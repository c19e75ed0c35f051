import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { getStatusStyle } from "@/components/attendance/statusStyles";
import { describeMakeupCause } from "@/components/bookings/makeupText";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { CardButton } from "@/components/ui/CardButton";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useConfirmedCancellation, useUndoMakeupWaiver, useWaiveMakeup } from "@/queries/bookings";
import type { Makeup } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatDayAndTime } from "@/utils/dates";

interface MakeupCardProps {
  makeup: Makeup;
  onBook: () => void;
}

export function MakeupCard({ makeup, onBook }: MakeupCardProps) {
  const { booking, booking_status: status } = makeup;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={makeup.student_name} />}
        title={makeup.student_name}
        description={`${describeMakeupCause(makeup)}\n${makeup.class_name}`}
      />
      {booking && (
        <Row isSpread wraps>
          <Text>{t`Make-up on ${{ dayAndTime: formatDayAndTime(booking.starts_at) }}`}</Text>
          {status && <Pill {...getStatusStyle(status)} />}
        </Row>
      )}
      <MakeupButtons makeup={makeup} onBook={onBook} />
    </Card>
  );
}

function MakeupButtons({ makeup, onBook }: MakeupCardProps) {
  const waiveMakeup = useWaiveMakeup(makeup);
  const undoWaiver = useUndoMakeupWaiver(makeup);
  const confirmCancellation = useConfirmedCancellation();
  const { booking, student_name: name } = makeup;
  if (makeup.booking_status !== null) {
    return null;
  }
  if (booking !== null) {
    return (
      <CardButton
        label={t`Cancel booking`}
        aria-label={t`Cancel booking, ${name}`}
        onPress={() => confirmCancellation(booking)}
      />
    );
  }
  if (makeup.state === "waived") {
    return (
      <CardButton
        label={t`Put back on the list`}
        aria-label={t`Put back on the list, ${name}`}
        isLoading={undoWaiver.isPending}
        onPress={() => undoWaiver.mutate()}
      />
    );
  }
  return (
    <Row wraps>
      <CardButton
        label={t`Waive`}
        aria-label={t`Waive, ${name}`}
        isLoading={waiveMakeup.isPending}
        onPress={() => waiveMakeup.mutate()}
      />
      <CardButton
        label={t`Book`}
        aria-label={t`Book, ${name}`}
        variant="primary"
        icon="calendar-plus"
        onPress={onBook}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
