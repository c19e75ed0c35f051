import { t } from "@lingui/core/macro";
import { z } from "zod";

import type { PickedPhoto } from "@/adapters/photoPicker";
import type { ApiForm } from "@/hooks/forms";
import type {
  NewProject,
  NewProjectCodeLanguage,
  Picture,
  Project,
  ProjectFormOptions,
  ProjectUnit,
  UnitLabel,
} from "@/services/generated/api.schemas";
import { optionalLinkSchema } from "@/utils/links";
import { createTextSchema, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/utils/schemas";
import { formatNumber } from "@/utils/text";

import { TRACK_LANGUAGES } from "../codeLanguages";

export const MAX_PHOTO_COUNT = 4;
export const MAX_CODE_LINE_COUNT = 200;
const MAX_CODE_LENGTH = 20_000;

/** A saved photo, or a new one with the id of its upload. */
export type FormPhoto = Picture | (PickedPhoto & { id: string });

const fieldsSchema = z.object({
  photos: z.array(z.custom<FormPhoto>()).max(MAX_PHOTO_COUNT, {
    error: () => t`Keep ${{ photoCount: MAX_PHOTO_COUNT }} photos or fewer.`,
  }),
  title: createTextSchema(MAX_NAME_LENGTH),
  unit_id: z.string().min(1, { error: () => t`Choose a unit.` }),
  note: createTextSchema(MAX_NOTE_LENGTH),
  link: optionalLinkSchema,
  code: z
    .string()
    .max(MAX_CODE_LENGTH, {
      error: () => t`Use ${{ maxLength: formatNumber(MAX_CODE_LENGTH) }} characters or fewer.`,
    })
    .refine((code) => code.trim().split("\n").length <= MAX_CODE_LINE_COUNT, {
      error: () => t`Use ${{ lineCount: MAX_CODE_LINE_COUNT }} lines or fewer.`,
    }),
  code_language: z.custom<NewProjectCodeLanguage>(),
});

export type ProjectFields = z.infer<typeof fieldsSchema>;
export type ProjectApiForm = ApiForm<ProjectFields, ProjectFields>;

export function createProjectSchema(photoPermission: ProjectFormOptions["photo_permission"]) {
  return fieldsSchema.refine(
    hasContent,
    photoPermission === "allowed"
      ? { path: ["photos"], error: t`Add a photo, a link or some code.` }
      : { path: ["link"], error: t`Add a link or some code.` },
  );
}

function hasContent(fields: { photos: FormPhoto[]; link: string; code: string }): boolean {
  return fields.photos.length > 0 || fields.link.trim() !== "" || fields.code.trim() !== "";
}

export function getBlankFields(unit: ProjectUnit | undefined): ProjectFields {
  return {
    photos: [],
    title: "",
    unit_id: unit?.id ?? "",
    note: "",
    link: "",
    code: "",
    code_language: unit ? TRACK_LANGUAGES[unit.track] : "text",
  };
}

export function getSavedFields(project: Project, units: ProjectUnit[]): ProjectFields {
  const { photos, title, note, link, code } = project;
  const unit = units.find(({ id }) => id === project.unit.id);
  const language = project.code_language ?? getBlankFields(unit).code_language;
  return { photos, title, unit_id: project.unit.id, note, link, code, code_language: language };
}

/** A project without a title gets that of its unit. */
export function buildProjectDraft(
  id: string,
  { photos, title, ...fields }: ProjectFields,
  units: UnitLabel[],
): NewProject {
  return {
    ...fields,
    id,
    title: title || getUnitTitle(units, fields.unit_id),
    photo_ids: photos.map((photo) => photo.id),
  };
}

export function getUnitTitle(units: UnitLabel[], unitId: string): string {
  return units.find(({ id }) => id === unitId)?.title ?? "";
}
