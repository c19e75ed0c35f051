import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Sheet } from "@/components/ui/Sheet";
import type { NoticeEffects } from "@/services/generated/api.schemas";
import { formatCount } from "@/utils/text";

import { NoticeCard, type NoticeCardContent } from "../NoticeCard";

const LESSON_CHANGE_TEXTS = {
  added: { title: "Adds 1 lesson", description: "Students are checked in as for any other." },
  moved: { title: "Moves the lesson", description: "Its earlier time leaves the timetable." },
  removed: { title: "Removes the lesson", description: "Nobody is expected at that time." },
};

export interface NoticePreview {
  notice: NoticeCardContent;
  effects: NoticeEffects;
  /** The version of the saved notice from which `effects` were computed. */
  baseVersion: string | undefined;
}

interface PreviewSheetProps {
  preview: NoticePreview;
  onClose: () => void;
  /** The button that saves the notice. */
  children: ReactNode;
}

export function PreviewSheet({
  preview: { notice, effects },
  onClose,
  children,
}: PreviewSheetProps) {
  return (
    <Sheet overline="As parents see it" title="Preview" onClose={onClose}>
      <NoticeCard notice={notice} />
      <SectionHeading title="What will change" />
      <ListCard>
        {effects.cancelled_lesson_count > 0 && (
          <ListRow
            title={`Cancels ${formatCount(effects.cancelled_lesson_count, "lesson")}`}
            description="Nobody is counted as absent."
            leading={<IconTile icon="calendar-remove-outline" tone="error" />}
          />
        )}
        {effects.restored_lesson_count > 0 && (
          <ListRow
            title={`Restores ${formatCount(effects.restored_lesson_count, "lesson")}`}
            description="Students are expected as usual."
            leading={<IconTile icon="calendar-check-outline" tone="success" />}
          />
        )}
        {effects.lesson_change !== null && (
          <ListRow
            {...LESSON_CHANGE_TEXTS[effects.lesson_change]}
            leading={<IconTile icon="calendar-edit" tone="info" />}
          />
        )}
        <NotificationRow guardianCount={effects.notified_guardian_count} />
      </ListCard>
      {children}
    </Sheet>
  );
}

function NotificationRow({ guardianCount }: { guardianCount: number }) {
  if (guardianCount === 0) {
    return (
      <ListRow
        title="Notifies nobody"
        description="Parents will find it under Notices."
        leading={<IconTile icon="bell-off-outline" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={`Notifies ${formatCount(guardianCount, "parent")}`}
      description="One push each, and an unread mark."
      leading={<IconTile icon="bell-ring-outline" />}
    />
  );
}
