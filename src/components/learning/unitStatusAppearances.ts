import { UNIT_STATUS_LABELS } from "@/utils/units";

export const UNIT_STATUS_APPEARANCES = {
  not_started: { label: UNIT_STATUS_LABELS.not_started, icon: "circle-outline", tone: "neutral" },
  in_progress: { label: UNIT_STATUS_LABELS.in_progress, icon: "play", tone: "accent" },
  completed: { label: UNIT_STATUS_LABELS.completed, icon: "check-bold", tone: "success" },
} as const;
