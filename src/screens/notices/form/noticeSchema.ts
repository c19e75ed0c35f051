import { t } from "@lingui/core/macro";
import { z } from "zod";

import { NOTICE_TYPES } from "@/components/notices/noticeTypes";
import type { ApiForm } from "@/hooks/forms";
import type { Notice, NoticeDraft, NoticeType } from "@/services/generated/api.schemas";
import { createNameSchema, createTextSchema } from "@/utils/schemas";

const MAX_BODY_LENGTH = 10_000;

function createFieldsSchema() {
  return z.object({
    type: z.enum(NOTICE_TYPES),
    class_id: z.string().nullable(),
    event_date: z.string(),
    end_date: z.string(),
    adds_lesson: z.boolean(),
    start_time: z.string(),
    end_time: z.string(),
    title: createNameSchema(t`Enter a title.`),
    body: createTextSchema(MAX_BODY_LENGTH),
    attachments: z.array(z.object({ id: z.string(), name: z.string(), size: z.number() })),
  });
}

export type NoticeFields = z.infer<ReturnType<typeof createFieldsSchema>>;

export function createNoticeSchema() {
  return createFieldsSchema()
    .refine((fields) => !requiresDate(fields.type) || fields.event_date !== "", {
      path: ["event_date"],
      error: t`Choose a date.`,
    })
    .refine((fields) => !shouldAddLesson(fields) || fields.start_time !== "", {
      path: ["start_time"],
      error: t`Choose a start time.`,
    })
    .refine((fields) => !shouldAddLesson(fields) || fields.end_time !== "", {
      path: ["end_time"],
      error: t`Choose an end time.`,
    })
    .transform(clearHiddenFields);
}

export type NoticeValues = z.output<ReturnType<typeof createNoticeSchema>>;
export type NoticeForm = ApiForm<NoticeFields, NoticeValues>;

export function isLessonType(type: NoticeType): boolean {
  return type === "makeup" || type === "special";
}

export function getDefaultFields(notice: Notice | undefined): NoticeFields {
  const isLessonOmitted = notice && isLessonType(notice.type) && notice.start_time === null;
  return {
    type: notice?.type ?? "general",
    class_id: notice?.class_id ?? null,
    event_date: notice?.event_date ?? "",
    end_date: notice?.end_date ?? "",
    adds_lesson: !isLessonOmitted,
    start_time: notice?.start_time ?? "",
    end_time: notice?.end_time ?? "",
    title: notice?.title ?? "",
    body: notice?.body ?? "",
    attachments: notice?.attachments ?? [],
  };
}

export function buildNoticeDraft(
  id: string,
  { attachments, ...content }: NoticeValues,
): NoticeDraft {
  return { id, ...content, attachment_ids: attachments.map((attachment) => attachment.id) };
}

function requiresDate(type: NoticeType): boolean {
  return type === "closure" || isLessonType(type);
}

function shouldAddLesson(fields: NoticeFields): boolean {
  return isLessonType(fields.type) && fields.class_id !== null && fields.adds_lesson;
}

/** A field that the chosen type hides keeps its input, which must not be sent. */
export function clearHiddenFields(fields: NoticeFields) {
  return {
    type: fields.type,
    class_id: fields.class_id,
    event_date: fields.event_date || null,
    end_date: fields.type === "closure" && fields.end_date !== "" ? fields.end_date : null,
    start_time: shouldAddLesson(fields) ? fields.start_time : null,
    end_time: shouldAddLesson(fields) ? fields.end_time : null,
    title: fields.title,
    body: fields.body,
    attachments: fields.attachments,
  };
}
