import { t } from "@lingui/core/macro";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useChangeAnnouncement } from "@/hooks/announcement";
import { radii, spacing } from "@/theme";
import { addMonths, formatMonth } from "@/utils/months";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface MonthPickerProps {
  /** "YYYY-MM", like `maxMonth`. */
  month: string;
  maxMonth?: string;
  onChange: (month: string) => void;
  /** Makes the month's name a button that shows and hides the caller's calendar. */
  calendar?: { isOpen: boolean; onToggle: () => void };
  style?: StyleProp<ViewStyle>;
}

export function MonthPicker({ month, maxMonth, onChange, calendar, style }: MonthPickerProps) {
  useChangeAnnouncement(formatMonth(month));
  const monthName = (
    <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.4} isCentered>
      {formatMonth(month)}
    </Text>
  );
  return (
    <Card style={[styles.picker, style]}>
      <IconButton
        icon="chevron-left"
        aria-label={t`Previous month`}
        variant="plain"
        onPress={() => onChange(addMonths(month, -1))}
      />
      {calendar ? (
        <Touchable
          aria-label={t`${{ month: formatMonth(month) }}, calendar`}
          aria-expanded={calendar.isOpen}
          style={styles.month}
          onPress={calendar.onToggle}
        >
          {monthName}
          <Icon name={calendar.isOpen ? "chevron-up" : "calendar-month-outline"} color="accent" />
        </Touchable>
      ) : (
        <View style={styles.month}>{monthName}</View>
      )}
      <IconButton
        icon="chevron-right"
        aria-label={t`Next month`}
        variant="plain"
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: 0,
    borderRadius: radii.pill,
  },
  month: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
