import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { Option } from "@/components/ui/Chip";
import type { IconName } from "@/components/ui/Icon";
import type { NoticeType } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

export interface Category {
  label: MessageDescriptor;
  icon: IconName;
  tone: Tone;
}

export const NOTICE_TYPES: NoticeType[] = [
  "closure",
  "makeup",
  "special",
  "general",
  "term",
  "material",
];

export const NOTICE_CATEGORIES: Record<NoticeType, Category> = {
  closure: { label: msg`Closure`, icon: "door-closed-lock", tone: "error" },
  makeup: { label: msg`Make-up`, icon: "calendar-refresh-outline", tone: "info" },
  special: { label: msg`Special class`, icon: "star-four-points-outline", tone: "info" },
  general: { label: msg`General`, icon: "bullhorn-outline", tone: "neutral" },
  term: { label: msg`New term`, icon: "school-outline", tone: "success" },
  material: { label: msg`Material`, icon: "book-open-variant", tone: "accent" },
};

export function listNoticeTypeOptions(): Option<NoticeType>[] {
  return NOTICE_TYPES.map((type) => ({ value: type, label: t(NOTICE_CATEGORIES[type].label) }));
}
