import type { NewProjectCodeLanguage, ProjectUnitTrack } from "@/services/generated/api.schemas";

export const CODE_LANGUAGES: Record<NewProjectCodeLanguage, { label: string; extension: string }> =
  {
    python: { label: "Python", extension: "py" },
    cpp: { label: "C++", extension: "cpp" },
    html: { label: "HTML", extension: "html" },
    css: { label: "CSS", extension: "css" },
    javascript: { label: "JavaScript", extension: "js" },
    text: { label: "Plain text", extension: "txt" },
  };

export const TRACK_LANGUAGES: Record<ProjectUnitTrack, NewProjectCodeLanguage> = {
  kids_it: "text",
  python_intro: "python",
  python_adv: "python",
  cpp_algo: "cpp",
  olympiad: "cpp",
  web: "html",
};
