import { t } from "@lingui/core/macro";

import { NOTICE_CATEGORIES } from "@/components/notices/noticeTypes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { type ComparedField, mergeLists, type MergeRules } from "@/utils/merge";
import { joinDetails } from "@/utils/text";

import { formatNoticeEvent } from "../noticeText";
import { clearHiddenFields, type NoticeFields } from "./noticeSchema";

export function buildNoticeMergeRules(classes: CourseClass[]): MergeRules<NoticeFields> {
  function formatRecipients(classId: string | null): string {
    if (classId === null) {
      return t`All parents`;
    }
    return classes.find(({ id }) => id === classId)?.name ?? t`A new class`;
  }

  // One group, because the type and the class determine which dates and times apply.
  const eventField: ComparedField<NoticeFields> = {
    label: t`Type, recipients and date`,
    formatValue: (fields) =>
      joinDetails(
        t(NOTICE_CATEGORIES[fields.type].label),
        formatRecipients(fields.class_id),
        formatNoticeEvent(clearHiddenFields(fields)),
      ),
  };
  return {
    type: eventField,
    class_id: eventField,
    event_date: eventField,
    end_date: eventField,
    adds_lesson: eventField,
    start_time: eventField,
    end_time: eventField,
    title: { label: t`Title`, formatValue: ({ title }) => title },
    body: {
      label: t({ message: "Message", context: "the body of a notice" }),
      formatValue: ({ body }) => body,
    },
    attachments: ({ base, local, remote }) => ({
      attachments: mergeLists({
        base: base.attachments,
        local: local.attachments,
        remote: remote.attachments,
      }),
    }),
  };
}
