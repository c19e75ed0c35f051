import { t } from "@lingui/core/macro";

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
    title: { label: t`Title`, formatValue: ({ title }) => title },
    unit_id: {
      label: t`Unit`,
      formatValue: (fields) => findUnitLabel(units, fields.unit_id) ?? t`Another unit`,
    },
    note: { label: t`Note`, formatValue: ({ note }) => note },
    link: { label: t`Link`, formatValue: ({ link }) => link },
    code: { label: t`Code`, formatValue: ({ code }) => code },
    code_language: {
      label: t`Language`,
      formatValue: (fields) => t(CODE_LANGUAGES[fields.code_language].label),
    },
  };
}
