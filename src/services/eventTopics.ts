// Decides which queries a socket event makes stale. A query that is not listed here follows every
// event, and an event of an unlisted topic concerns every query, so an omission loses no update.
import type { QueryKey } from "@tanstack/react-query";
import { z } from "zod";

// An event's topic is the part of its name before the dot.
const topicSchema = z.enum([
  "account",
  "attendance",
  "conversation",
  "feedback",
  "meeting",
  "notice",
  "notification",
  "photo",
  "progress",
  "project",
  "readership",
  "receipt",
  "roster",
  "schedule",
  "student",
]);

export const eventPayloadSchema = z.object({
  student_id: z.string().nullish(),
  event_date: z.string().nullish(),
  deleted_id: z.string().optional(),
  refetch_window_ms: z.number().optional(),
});

type Topic = z.infer<typeof topicSchema>;
type TopicsByQueryName = Record<string, Topic[]>;

interface SocketEvent {
  name: string;
  payload: z.infer<typeof eventPayloadSchema>;
}

// Changes to the academy, its courses and classes, its students, or their consent.
const ACADEMY: Topic[] = ["account", "roster", "student"];
const LESSONS: Topic[] = [...ACADEMY, "attendance", "schedule"];
const PARENT_TAB_BADGES: Topic[] = [
  "conversation",
  "feedback",
  "notice",
  "notification",
  "progress",
];

// The second item of these keys is a student's id, and other students' events are ignored.
const STUDENT_QUERY_TOPICS: TopicsByQueryName = {
  "absence-reports": LESSONS,
  attendance: LESSONS,
  "attendance-history": LESSONS,
  conversation: [...ACADEMY, "conversation", "feedback", "progress", "project", "receipt"],
  "course-progress": [...ACADEMY, "progress", "project", "schedule"],
  feedback: ["feedback", "progress"],
  home: [...LESSONS, "feedback", "progress", "project"],
  "meeting-alerts": ["account", "meeting"],
  "messages-tab": ["account", "conversation", "feedback", "meeting", "progress"],
  "monthly-report": [...LESSONS, "feedback", "progress", "project"],
  "open-slots": ["meeting", "schedule"],
  project: [...ACADEMY, "project"],
  "project-form-options": [...ACADEMY, "progress", "schedule"],
  projects: [...ACADEMY, "project"],
  results: ["account", "progress"],
  "solved-problems": ["account", "progress"],
  "student-profile": [...LESSONS, "feedback", "progress"],
  "unit-detail": [...ACADEMY, "progress"],
  "upcoming-lessons": LESSONS,
};

const SHARED_QUERY_TOPICS: TopicsByQueryName = {
  "academy-month": [...LESSONS, "progress"],
  account: ACADEMY,
  "admin-overview": [...LESSONS, "meeting"],
  "bookable-lessons": LESSONS,
  class: [...ACADEMY, "schedule"],
  "class-form-options": ["account"],
  classes: ["account", "roster", "schedule"],
  "coming-up": [...LESSONS, "meeting"],
  course: ["account"],
  courses: ["account"],
  "deletion-requests": ACADEMY,
  "enrollable-students": ACADEMY,
  "enrollment-options": ["account", "roster", "schedule"],
  "grade-history": [...ACADEMY, "feedback", "progress"],
  grading: [...LESSONS, "progress"],
  "grading-classes": [...ACADEMY, "schedule"],
  "guardian-invitations": ACADEMY,
  inbox: [...ACADEMY, "notice", "notification"],
  kiosks: ["account"],
  makeups: LESSONS,
  "meeting-schedule": [...ACADEMY, "meeting", "schedule"],
  "month-students": LESSONS,
  notice: ["account", "notice"],
  "notice-readership": ["notice", "readership", "roster", "student"],
  notices: [...ACADEMY, "notice", "readership"],
  "notification-preferences": ["account"],
  "own-deletion-requests": ["account"],
  "parent-requests": [...LESSONS, "conversation", "meeting", "receipt"],
  passkeys: ["account"],
  "problem-titles": ["progress"],
  staff: ["account", "roster"],
  "stored-pictures": ["photo"],
  students: [...LESSONS, "progress"],
  today: [...LESSONS, "conversation", "meeting"],
  "ungraded-lessons": [...LESSONS, "progress"],
  "unscheduled-students": ["attendance", "schedule"],
};

// These queries copy their student's unread counts into the account. While one is visible, its
// refetch after an event of these topics replaces that of the account.
const BADGE_QUERY_TOPICS: TopicsByQueryName = {
  conversation: ["conversation"],
  "messages-tab": ["conversation", "feedback", "progress"],
};

export function isQueryConcerned(
  queryKey: QueryKey,
  event: SocketEvent,
  { isParent, visibleKeys = [] }: { isParent: boolean; visibleKeys?: QueryKey[] },
): boolean {
  const queryName = String(queryKey[0]);
  const studentId = event.payload.student_id;
  if (queryName in STUDENT_QUERY_TOPICS && studentId && studentId !== queryKey[1]) {
    return false;
  }
  if (queryName === "account" && visibleKeys.some((key) => isBadgeUpdatedBy(key, event))) {
    return false;
  }
  const queryTopics = listQueryTopics(queryName, isParent);
  return listEventTopics(event).some((topic) => queryTopics.includes(topic));
}

function isBadgeUpdatedBy([queryName, queryStudentId]: QueryKey, event: SocketEvent): boolean {
  const topics = BADGE_QUERY_TOPICS[String(queryName)] ?? [];
  // A feedback event has no student id, but the progress event of the same write has one.
  const isSameStudent = (event.payload.student_id ?? queryStudentId) === queryStudentId;
  return isSameStudent && listEventTopics(event).every((topic) => topics.includes(topic));
}

function listQueryTopics(queryName: string, isParent: boolean): Topic[] {
  if (queryName === "account" && isParent) {
    return [...ACADEMY, ...PARENT_TAB_BADGES];
  }
  return STUDENT_QUERY_TOPICS[queryName] ?? SHARED_QUERY_TOPICS[queryName] ?? topicSchema.options;
}

function listEventTopics({ name, payload }: SocketEvent): Topic[] {
  const { data: topic } = topicSchema.safeParse(name.split(".")[0]);
  // A deleted student must leave every screen.
  if (topic === undefined || name === "student.deleted") {
    return topicSchema.options;
  }
  // A notice adds or cancels lessons only if it has a date, or had one before an edit.
  const isNewUndatedNotice = name === "notice.created" && payload.event_date === null;
  return topic === "notice" && !isNewUndatedNotice ? ["notice", "schedule"] : [topic];
}
