export const UNIT_STATUS_APPEARANCES = {
  not_started: { icon: "circle-outline", tone: "neutral" },
  in_progress: { icon: "play", tone: "accent" },
  completed: { icon: "check-bold", tone: "success" },
} as const;
