import type { IconName } from "@/components/ui/Icon";
import type { NoticeType } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";

export interface Category {
  label: string;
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
  closure: { label: "Closure", icon: "door-closed-lock", tone: "error" },
  makeup: { label: "Make-up", icon: "calendar-refresh-outline", tone: "info" },
  special: { label: "Special class", icon: "star-four-points-outline", tone: "info" },
  general: { label: "General", icon: "bullhorn-outline", tone: "neutral" },
  term: { label: "New term", icon: "school-outline", tone: "success" },
  material: { label: "Material", icon: "book-open-variant", tone: "accent" },
};

export const NOTICE_TYPE_OPTIONS = NOTICE_TYPES.map((type) => ({
  value: type,
  label: NOTICE_CATEGORIES[type].label,
}));
