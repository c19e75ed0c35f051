import { t } from "@lingui/core/macro";
import { useState } from "react";

import { Field } from "@/components/forms/Field";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import type { MeetingSlot } from "@/services/generated/api.schemas";
import { formatDay, formatIsoDate, formatTime } from "@/utils/dates";
import { getMonth } from "@/utils/months";
import { joinDetails } from "@/utils/text";

import { SlotCalendar } from "./SlotCalendar";

interface SlotPickerProps {
  /** In chronological order. */
  slots: MeetingSlot[];
  /** "" while no slot is selected. */
  selectedSlotId: string;
  errorMessage?: string;
  onChange: (slotId: string) => void;
}

export function SlotPicker({ slots, selectedSlotId, errorMessage, onChange }: SlotPickerProps) {
  const [pressedDate, setPressedDate] = useState<string>();
  const openDates = slots.map((slot) => formatIsoDate(slot.starts_at));
  const selectedDate = openDates.find((date) => date === pressedDate) ?? openDates[0];
  if (selectedDate === undefined) {
    return null;
  }
  const daySlots = slots.filter((slot) => slot.starts_at.startsWith(selectedDate));
  const hasSeveralTeachers = new Set(slots.map((slot) => slot.teacher_id)).size > 1;

  function selectDate(date: string) {
    setPressedDate(date);
    onChange("");
  }

  function selectSlot(slotId: string) {
    // Keeps this date selected if a refetch adds an earlier one.
    setPressedDate(selectedDate);
    onChange(slotId);
  }

  return (
    <>
      <SlotCalendar
        // A new key remounts the calendar on the next month when this month's last slot is booked.
        key={getMonth(selectedDate)}
        openDates={openDates}
        selectedDate={selectedDate}
        onSelect={selectDate}
      />
      <Field errorMessage={errorMessage}>
        <Row wraps role="radiogroup" aria-label={t`Times on ${{ day: formatDay(selectedDate) }}`}>
          {daySlots.map((slot) => (
            <Chip
              key={slot.id}
              label={joinDetails(
                formatTime(slot.starts_at),
                hasSeveralTeachers && slot.teacher_name,
              )}
              isSelected={slot.id === selectedSlotId}
              onPress={() => selectSlot(slot.id)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
