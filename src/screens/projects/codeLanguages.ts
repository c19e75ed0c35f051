import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { NewProjectCodeLanguage, ProjectUnitTrack } from "@/services/generated/api.schemas";

export const CODE_LANGUAGES: Record<
  NewProjectCodeLanguage,
  { label: MessageDescriptor; extension: string }
> = {
  python: { label: msg`Python`, extension: "py" },
  cpp: { label: msg`C++`, extension: "cpp" },
  html: { label: msg`HTML`, extension: "html" },
  css: { label: msg`CSS`, extension: "css" },
  javascript: { label: msg`JavaScript`, extension: "js" },
  text: { label: msg`Plain text`, extension: "txt" },
};

export const TRACK_LANGUAGES: Record<ProjectUnitTrack, NewProjectCodeLanguage> = {
  kids_it: "text",
  python_intro: "python",
  python_adv: "python",
  cpp_algo: "cpp",
  olympiad: "cpp",
  web: "html",
};
