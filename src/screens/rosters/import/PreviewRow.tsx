import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { Text } from "@/components/ui/Text";
import type { ContactValues, RosterEnrollment, RosterRow } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatFullDate } from "@/utils/dates";
import { formatWeekdays } from "@/utils/schedules";
import { getSchoolLevelLabel } from "@/utils/schoolLevels";
import { joinDetails, joinLines } from "@/utils/text";

interface PreviewRowProps {
  row: RosterRow;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (isSelected: boolean) => void;
}

export function PreviewRow(props: PreviewRowProps) {
  return (
    <>
      <RowSummary {...props} />
      {props.row.warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon name="alert-outline" color="warning" size={18} />
          <Text variant="caption" color="warning" style={styles.warningText}>
            {warning}
          </Text>
        </View>
      ))}
    </>
  );
}

function RowSummary({ row, isSelected, disabled, onSelect }: PreviewRowProps) {
  switch (row.status) {
    case "invalid":
      return (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="error" />}
          title={joinDetails(t`Row ${{ rowNumber: row.number }}`, row.name)}
          description={row.error_message}
        />
      );
    case "skipped":
      return (
        <ListRow
          leading={<IconTile icon="table-row-remove" tone="neutral" />}
          title={t`Row ${{ rowNumber: row.number }}`}
          description={row.name}
        />
      );
    case "archived":
      return (
        <ListRow
          leading={<IconTile icon="archive-outline" tone="neutral" />}
          title={row.name}
          description={t`Restore this student first.`}
        />
      );
    case "existing":
      return (
        <ListRow
          leading={<IconTile icon="account-check-outline" tone="neutral" />}
          title={row.name}
          description={formatDescription(row)}
        />
      );
    default:
      return (
        <OptionRow
          role="checkbox"
          label={row.name}
          description={formatDescription(row)}
          isSelected={isSelected}
          disabled={disabled}
          onPress={() => onSelect(!isSelected)}
        />
      );
  }
}

function formatDescription(row: RosterRow): string {
  const details = joinDetails(
    row.birth_date && formatFullDate(row.birth_date),
    row.school_level && getSchoolLevelLabel(row.school_level),
    row.first_row_number !== null && t`Also in row ${{ rowNumber: row.first_row_number }}`,
  );
  const additions = [
    ...row.added_enrollments.map(formatEnrollment),
    ...row.added_emails,
    ...row.added_contacts.map(formatContact),
  ];
  const lines =
    row.status === "changed" ? additions.map((addition) => t`Adds ${addition}`) : additions;
  return joinLines(details, ...lines);
}

function formatEnrollment({
  class_name,
  own_course_title,
  own_weekdays,
}: RosterEnrollment): string {
  return joinDetails(class_name, own_weekdays && formatWeekdays(own_weekdays), own_course_title);
}

function formatContact({ name, relation, phone_number }: ContactValues): string {
  return joinDetails(name, relation, phone_number);
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: "row",
    gap: spacing.lg,
    paddingLeft: spacing.xs,
    paddingBottom: spacing.md,
  },
  warningText: { flex: 1 },
});
