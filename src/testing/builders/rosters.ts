import type {
  GuardianInvitation,
  RosterPreview,
  RosterRow,
} from "@/services/generated/api.schemas";

export function buildRosterRow(overrides: Partial<RosterRow> = {}): RosterRow {
  return {
    number: 2,
    status: "new",
    name: "Ava Chen",
    birth_date: "2016-03-14",
    school_level: "elementary",
    added_class_names: [],
    added_enrollments: [],
    added_emails: [],
    added_contacts: [],
    first_row_number: null,
    warnings: [],
    error_message: "",
    ...overrides,
  };
}

export function buildRosterPreview(overrides: Partial<RosterPreview> = {}): RosterPreview {
  return {
    sheet_name: "",
    sheet_names: [""],
    columns: [
      { title: "Name", sample: "Wei Chen", field: "name", has_unattributed_emails: false },
      { title: "Kid", sample: "Ava Chen", field: "ignored", has_unattributed_emails: false },
      { title: "DOB", sample: "14/03/2016", field: "birth_date", has_unattributed_emails: false },
    ],
    has_required_columns: true,
    is_encoding_uncertain: false,
    ambiguous_date: null,
    rows: [buildRosterRow()],
    ...overrides,
  };
}

export function buildGuardianInvitation(
  overrides: Partial<GuardianInvitation> = {},
): GuardianInvitation {
  return {
    id: "paul-invitation",
    student_id: "mina",
    student_name: "Mina Park",
    email: "paul@example.com",
    status: "invited",
    ...overrides,
  };
}
