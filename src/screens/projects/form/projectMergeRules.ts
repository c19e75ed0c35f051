import type { UnitLabel } from "@/services/generated/api.schemas";
import { mergeLists, type MergeRules } from "@/utils/merge";
import { findUnitLabel } from "@/utils/units";

import { CODE_LANGUAGES } from "../codeLanguages";
import type { ProjectFields } from "./projectSchema";

export function buildProjectMergeRules(units: UnitLabel[]): MergeRules<ProjectFields> {
  return {
    photos: ({ base, local, remote }) => ({
      photos: mergeLists({ base: base.photos, local: local.photos, remote: remote.photos }),
    }),
    title: { label: "Title", formatValue: ({ title }) => title },
    unit_id: {
      label: "Unit",
      formatValue: (fields) => findUnitLabel(units, fields.unit_id) ?? "Another unit",
    },
    note: { label: "Note", formatValue: ({ note }) => note },
    link: { label: "Link", formatValue: ({ link }) => link },
    code: { label: "Code", formatValue: ({ code }) => code },
    code_language: {
      label: "Language",
      formatValue: (fields) => CODE_LANGUAGES[fields.code_language].label,
    },
  };
}
