import { plural, t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type {
  TimetableChange,
  TimetableEffect,
  TimetableEffectKind,
} from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

const EFFECT_ICONS: Record<TimetableEffectKind, { icon: IconName; tone: Tone }> = {
  overlap: { icon: "alert-outline", tone: "warning" },
  meeting_overlap: { icon: "alert-outline", tone: "warning" },
  cancelled: { icon: "calendar-remove-outline", tone: "error" },
  added: { icon: "calendar-plus-outline", tone: "success" },
  retimed: { icon: "calendar-clock-outline", tone: "info" },
  course_changed: { icon: "book-sync-outline", tone: "info" },
  still_booked: { icon: "calendar-check-outline", tone: "warning" },
  meeting_cancelled: { icon: "account-cancel-outline", tone: "error" },
};

/** What a write does to the children's lessons and meetings, and how many guardians are notified. */
export function ChangePreview({ change }: { change: TimetableChange }) {
  return (
    <ListCard>
      {change.effects.map((effect) => (
        <ListRow
          key={effect.title + effect.description}
          leading={<IconTile {...EFFECT_ICONS[effect.kind]} />}
          title={effect.title}
          description={`${effect.description}\n${formatStudents(effect)}`}
        />
      ))}
      <NotificationRow guardianCount={change.notified_guardian_count} />
    </ListCard>
  );
}

function NotificationRow({ guardianCount }: { guardianCount: number }) {
  if (guardianCount === 0) {
    return (
      <ListRow
        leading={<IconTile icon="bell-off-outline" tone="neutral" />}
        title={t`Notifies nobody`}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="bell-ring-outline" />}
      title={plural(guardianCount, { one: "Notifies # parent", other: "Notifies # parents" })}
    />
  );
}

function formatStudents({ student_names: names, student_count: count }: TimetableEffect): string {
  const studentNames = names.join(", ");
  const otherCount = count - names.length;
  return otherCount > 0 ? t`${studentNames} and ${otherCount} more` : studentNames;
}
