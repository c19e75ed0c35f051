import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { useAddMeetingToCalendar } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";

export function AddToCalendarButton({ meeting }: { meeting: Meeting }) {
  const addToCalendar = useAddMeetingToCalendar();
  return (
    <Button
      label={t`Add to calendar`}
      icon="calendar-plus"
      variant="secondary"
      isCompact
      isLoading={addToCalendar.isPending}
      style={styles.button}
      onPress={() => addToCalendar.mutate(meeting)}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
