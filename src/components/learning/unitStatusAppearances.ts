export const UNIT_STATUS_APPEARANCES = {
  not_started: { label: "Not started", icon: "circle-outline", tone: "neutral" },
  in_progress: { label: "In progress", icon: "play", tone: "accent" },
  completed: { label: "Completed", icon: "check-bold", tone: "success" },
} as const;
