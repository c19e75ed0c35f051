import type { IconName } from "@/components/ui/Icon";
import type { Course } from "@/services/generated/api.schemas";

export const TRACKS: Record<Course["track"], { label: string; icon: IconName }> = {
  kids_it: { label: "Introductory IT", icon: "puzzle-outline" },
  python_intro: { label: "Python beginner", icon: "language-python" },
  python_adv: { label: "Python advanced", icon: "rocket-launch-outline" },
  cpp_algo: { label: "C++ algorithms", icon: "language-cpp" },
  olympiad: { label: "Informatics olympiad", icon: "trophy-outline" },
  web: { label: "Web development", icon: "web" },
};
