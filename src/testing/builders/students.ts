import type {
  ContactEntry,
  StudentPage,
  StudentProfile,
  StudentRow,
} from "@/services/generated/api.schemas";

export function buildStudentRow(overrides: Partial<StudentRow> = {}): StudentRow {
  return {
    id: "mina",
    name: "Mina Park",
    age: 10,
    class_names: ["Python Beginner A"],
    is_consent_missing: false,
    is_invited: false,
    has_guardian: false,
    has_consented_guardian: false,
    absence_streak: null,
    has_low_score: false,
    has_low_attitude: false,
    has_stalled_unit: false,
    has_feedback_gap: false,
    ...overrides,
  };
}

export function buildStudentPage(results: StudentRow[]): StudentPage {
  return {
    results,
    next_cursor: null,
    counts: {
      all: results.length,
      needs_attention: 0,
      consent_missing: 0,
      no_guardian: 0,
      archived: 0,
    },
  };
}

export function buildStudentProfile(overrides: Partial<StudentProfile> = {}): StudentProfile {
  return {
    student: {
      id: "mina",
      name: "Mina Park",
      birth_date: "2016-03-14",
      school_level: "elementary",
      archived: false,
      version: "1",
    },
    age: 10,
    is_consent_missing: false,
    is_recording_allowed: true,
    student_number: "5724",
    has_records: true,
    paper_consent: null,
    enrollments: [],
    due_makeups: [],
    care_note: { text: "", version: "1" },
    courses: [],
    recent_attendance_rate: null,
    last_feedback_date: null,
    contacts: [],
    can_add_contact: true,
    guardians: [
      {
        guardian_link_id: "grace-link",
        parent_id: "grace",
        name: "Grace Park",
        email: "grace@example.com",
        relation: "Mother",
        consent_status: "active",
        consent_language: "en",
        photo_consent_status: "agreed",
      },
    ],
    invite_codes: [],
    invitations: [],
    attention: {
      absence_streak: null,
      low_score: null,
      low_attitude_streak: null,
      stalled_unit: null,
      feedback_gap: null,
    },
    ...overrides,
  };
}

export function buildContactEntry(overrides: Partial<ContactEntry> = {}): ContactEntry {
  const values = { name: "Sunja Lee", relation: "Grandmother", phone_number: "010-1234-5678" };
  return {
    ...values,
    call_url: "tel:+821012345678",
    has_app: false,
    contact: { id: "sunja", ...values, version: "1" },
    ...overrides,
  };
}
