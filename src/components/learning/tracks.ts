import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { IconName } from "@/components/ui/Icon";
import type { Course } from "@/services/generated/api.schemas";

export const TRACKS: Record<Course["track"], { label: MessageDescriptor; icon: IconName }> = {
  kids_it: { label: msg`Introductory IT`, icon: "puzzle-outline" },
  python_intro: { label: msg`Python beginner`, icon: "language-python" },
  python_adv: { label: msg`Python advanced`, icon: "rocket-launch-outline" },
  cpp_algo: { label: msg`C++ algorithms`, icon: "language-cpp" },
  olympiad: { label: msg`Informatics olympiad`, icon: "trophy-outline" },
  web: { label: msg`Web development`, icon: "web" },
};
