import { t } from "@lingui/core/macro";
import { z } from "zod";

import { UnitGradesStatus } from "@/services/generated/api.schemas";
import { createOptionalIntegerSchema } from "@/utils/integerSchemas";
import { createTextSchema, MAX_NAME_LENGTH } from "@/utils/schemas";

const MAX_FEEDBACK_LENGTH = 2000;

export const MAX_PROBLEM_COUNT = 50;

export const scoreSchema = createOptionalIntegerSchema(0, 100, () => t`Score must be 0–100.`);
const minutesSchema = createOptionalIntegerSchema(0, 600, () => t`Minutes must be 0–600.`);
const statusSchema = z.enum(UnitGradesStatus).nullable();
const titleSchema = createTextSchema(MAX_NAME_LENGTH);
const commentSchema = z
  .string()
  .trim()
  .max(MAX_FEEDBACK_LENGTH, { error: getCommentLengthMessage });
const attitudeSchema = createOptionalIntegerSchema(1, 5);
const homeworkSchema = createTextSchema(500);

const problemSchema = z
  .object({
    title: titleSchema,
    attempts: createOptionalIntegerSchema(0, 999, () => t`Attempts must be 0–999.`),
    correct: createOptionalIntegerSchema(0, 999, () => t`Correct must be 0–999.`),
  })
  .superRefine(({ title, attempts, correct }, context) => {
    function addIssue(field: string, message: string) {
      context.addIssue({ code: "custom", path: [field], message });
    }

    if (attempts === null && correct === null) {
      return;
    }
    if (title === "") {
      addIssue("title", t`Enter the problem’s title.`);
    }
    if (attempts === null) {
      addIssue("attempts", t`Enter the number of attempts.`);
    } else if (correct === null) {
      addIssue("correct", t`Enter how many were correct.`);
    } else if (correct > attempts) {
      addIssue("correct", t`Correct cannot exceed attempts.`);
    }
  });

const unitSchema = z.object({
  unit_id: z.string(),
  status: statusSchema,
  is_status_class_wide: z.boolean(),
  score: scoreSchema,
  problems: z.array(problemSchema),
});

/** One student's own values. A null text follows "For everyone", and blank XP is calculated. */
export const entrySchema = z.object({
  /** The first is the main unit, which the sheet's row shows. */
  units: z.array(unitSchema),
  isUnitShared: z.boolean(),
  minutes: minutesSchema.nullable(),
  xp: createOptionalIntegerSchema(0, 99_999, () => t`XP must be 0–99,999.`),
  comment: commentSchema.nullable(),
  attitude: attitudeSchema.nullable(),
  strengths: createTextSchema(MAX_FEEDBACK_LENGTH),
  improvements: createTextSchema(MAX_FEEDBACK_LENGTH),
  homework: homeworkSchema.nullable(),
  done_homework_ids: z.array(z.string()),
});

/** The values of "For everyone". `unit_id` is null if each student is on their own unit. */
export const sharedSchema = z.object({
  unit_id: z.string().nullable(),
  status: statusSchema,
  minutes: minutesSchema,
  comment: commentSchema,
  attitude: attitudeSchema,
  homework: homeworkSchema,
  problems: z
    .array(z.object({ unit_id: z.string(), title: titleSchema }))
    .overwrite((problems) => problems.filter(({ title }) => title !== "")),
});

export type EntryValues = z.input<typeof entrySchema>;
/** A student's own values with the shared ones filled in: what the family gets. */
export type EntryResults = { [Field in keyof EntryValues]: NonNullable<EntryValues[Field]> };
export type ParsedEntry = z.output<typeof entrySchema>;
export type UnitValues = z.input<typeof unitSchema>;
export type UnitStatus = NonNullable<UnitValues["status"]>;
export type ProblemValues = z.input<typeof problemSchema>;
export type SharedValues = z.input<typeof sharedSchema>;
export type ParsedSharedValues = z.output<typeof sharedSchema>;

/** Returns the first message of each invalid field, by dotted path. */
export function findDraftErrors(values: EntryValues): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of entrySchema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join(".")] ??= issue.message;
  }
  return errors;
}

/** Also reports a missing comment, which a draft accepts because it is often written last. */
export function findEntryErrors(results: EntryResults): Record<string, string> {
  const { comment, attitude, strengths, improvements } = results;
  const lacksComment = comment.trim() === "" && (attitude + strengths + improvements).trim() !== "";
  return {
    ...findDraftErrors(results),
    ...(lacksComment && { comment: getCommentLengthMessage() }),
  };
}

function getCommentLengthMessage(): string {
  return t`A comment needs 1–2,000 characters.`;
}
