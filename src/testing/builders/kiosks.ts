import type { Keypad, Kiosk, Visit } from "@/services/generated/api.schemas";

import { buildTimestamp } from "./attendance";

export function buildKiosk(overrides: Partial<Kiosk> = {}): Kiosk {
  return {
    id: "front-door",
    name: "Front door",
    last_contact_at: buildTimestamp("15:58"),
    is_online: true,
    paused_until: null,
    version: "1",
    ...overrides,
  };
}

export function buildKeypad(overrides: Partial<Keypad> = {}): Keypad {
  return {
    academy_name: "Maple Coding Academy",
    language: "en",
    kiosk_name: "Front door",
    paused_until: null,
    min_digit_count: 4,
    max_digit_count: 4,
    ...overrides,
  };
}

export function buildVisit(state: Visit["state"], time = "16:00"): Visit {
  return { name: "Mina Park", state, timestamp: buildTimestamp(time), has_lesson_started: false };
}
