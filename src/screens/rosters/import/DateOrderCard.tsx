import { t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import type { AmbiguousDate, RosterInputDateOrder } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";

interface DateOrderCardProps {
  ambiguousDate: AmbiguousDate;
  value: RosterInputDateOrder | undefined;
  disabled: boolean;
  onChange: (order: RosterInputDateOrder) => void;
}

export function DateOrderCard({ ambiguousDate, value, disabled, onChange }: DateOrderCardProps) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar-question" tone={value ? "accent" : "warning"} />}
        title={t`Which date is ${{ dateText: ambiguousDate.text }}?`}
        description={t`We read the other birth dates the same way.`}
      />
      {ambiguousDate.candidates.map(({ order, date }) => (
        <OptionRow
          key={order}
          role="radio"
          label={formatFullDate(date)}
          isSelected={order === value}
          requiresConnection
          disabled={disabled}
          onPress={() => onChange(order)}
        />
      ))}
    </ListCard>
  );
}
