import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useConfirmedCancellation } from "@/queries/bookings";
import type { Booking } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";

import { getBookingLabel } from "./bookingRequests";

export function MoveLessonRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      leading={<IconTile icon="calendar-arrow-right" />}
      title={t`Move this lesson`}
      description={t`To another class or day`}
      requiresConnection
      onPress={onPress}
    />
  );
}

/** A row of a sheet. `onPress` closes the sheet before the confirmation dialog opens. */
export function CancelBookingRow({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const confirmCancellation = useConfirmedCancellation();

  function handlePress() {
    onPress();
    confirmCancellation(booking);
  }

  return (
    <ListRow
      leading={<IconTile icon="calendar-remove-outline" tone="error" />}
      title={booking.kind === "moved" ? t`Undo move` : t`Cancel booking`}
      description={
        booking.original_date
          ? t`The original lesson is ${{ day: formatDay(booking.original_date) }}`
          : getBookingLabel(booking.kind)
      }
      requiresConnection
      onPress={handlePress}
    />
  );
}
