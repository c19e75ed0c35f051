import { z } from "zod";

import { UnitGradesStatus } from "@/services/generated/api.schemas";

import { createOptionalIntegerSchema } from "../integerSchemas";
import { createTextSchema, MAX_NAME_LENGTH } from "../schemas";

const MAX_FEEDBACK_LENGTH = 2000;
const COMMENT_LENGTH_MESSAGE = "A comment needs 1–2,000 characters.";

export const MAX_PROBLEM_COUNT = 50;

export const scoreSchema = createOptionalIntegerSchema(0, 100, "Score must be 0–100.");
const minutesSchema = createOptionalIntegerSchema(0, 600, "Minutes must be 0–600.");
const statusSchema = z.enum(UnitGradesStatus).nullable();
const titleSchema = createTextSchema(MAX_NAME_LENGTH);
const commentSchema = z.string().trim().max(MAX_FEEDBACK_LENGTH, COMMENT_LENGTH_MESSAGE);
const attitudeSchema = z.number().nullable();

const problemSchema = z
  .object({
    title: titleSchema,
    attempts: createOptionalIntegerSchema(0, 999, "Attempts must be 0–999."),
    correct: createOptionalIntegerSchema(0, 999, "Correct must be 0–999."),
  })
  .superRefine(({ title, attempts, correct }, context) => {
    function addIssue(field: string, message: string) {
      context.addIssue({ code: "custom", path: [field], message });
    }

    if (attempts === null && correct === null) {
      return;
    }
    if (title === "") {
      addIssue("title", "Enter the problem’s title.");
    }
    if (attempts === null) {
      addIssue("attempts", "Enter the number of attempts.");
    } else if (correct === null) {
      addIssue("correct", "Enter how many were correct.");
    } else if (correct > attempts) {
      addIssue("correct", "Correct cannot exceed attempts.");
    }
  });

const unitSchema = z.object({
  unit_id: z.string(),
  status: statusSchema,
  is_status_class_wide: z.boolean(),
  score: scoreSchema,
  problems: z.array(problemSchema),
});

const feedbackSchema = z
  .object({
    comment: commentSchema,
    attitude: attitudeSchema,
    strengths: createTextSchema(MAX_FEEDBACK_LENGTH),
    improvements: createTextSchema(MAX_FEEDBACK_LENGTH),
  })
  .transform((feedback) => (Object.values(feedback).some(Boolean) ? feedback : null))
  .refine((feedback) => feedback?.comment !== "", {
    path: ["comment"],
    error: COMMENT_LENGTH_MESSAGE,
  });

/** One student's results for a class and date. The field paths are those of the API. */
export const entrySchema = z.object({
  units: z.array(unitSchema),
  minutes: minutesSchema,
  xp: createOptionalIntegerSchema(0, 99_999, "XP must be 0–99,999."),
  /** While false, `xp` is unused and the XP is calculated from the other values. */
  isXpEdited: z.boolean(),
  feedback: feedbackSchema,
});

/** The values of "For everyone". `unitId` is null if the course has no unit. */
export const sharedSchema = z.object({
  unitId: z.string().nullable(),
  status: statusSchema,
  minutes: minutesSchema,
  problems: z.array(z.object({ title: titleSchema })),
  comment: commentSchema,
  attitude: attitudeSchema,
});

export type EntryValues = z.input<typeof entrySchema>;
export type ParsedEntry = z.output<typeof entrySchema>;
export type UnitValues = z.input<typeof unitSchema>;
export type ProblemValues = z.input<typeof problemSchema>;
export type SharedValues = z.input<typeof sharedSchema>;
export type ParsedSharedValues = z.output<typeof sharedSchema>;

/** Returns the first message of each invalid field, by dotted path. */
export function findEntryErrors(values: EntryValues): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of entrySchema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join(".")] ??= issue.message;
  }
  return errors;
}

/** Like `findEntryErrors`, but accepts a missing comment, which is often written last. */
export function findDraftErrors(values: EntryValues): Record<string, string> {
  const errors = findEntryErrors(values);
  if (values.feedback.comment === "") {
    delete errors["feedback.comment"];
  }
  return errors;
}
