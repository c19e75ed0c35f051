import type {
  Attachment,
  InboxItem,
  Notice,
  NoticeReadership,
} from "@/services/generated/api.schemas";

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: "pick-up",
    type: "general",
    title: "Pick-up moves",
    body: "Please use the side door.",
    class_id: null,
    class_name: null,
    author_name: "Helen Cho",
    event_date: null,
    end_date: null,
    start_time: null,
    end_time: null,
    is_cancelled: false,
    attachments: [],
    version: "1",
    published_at: "2026-06-01T14:05:00+09:00",
    ...overrides,
  };
}

export function buildAttachment(): Attachment {
  return { id: "worksheet", name: "loops.pdf", size: 1024 };
}

export function buildInboxItem(notice = buildNotice()): InboxItem {
  return {
    id: notice.id,
    is_read: false,
    notice,
    alert: null,
    timetable_message: null,
    completion_message: null,
  };
}

export function buildReadership(notice = buildNotice()): NoticeReadership {
  return { id: notice.id, notice, read_count: 14, recipient_count: 18, read_percent: 77 };
}
