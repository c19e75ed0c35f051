import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";

import { ParentNoticeView } from "./ParentNoticeView";
import { StaffNoticeView } from "./StaffNoticeView";

export function NoticeScreen({ route }: StackScreenProps<"Notice">) {
  const { noticeId } = route.params;
  const isParent = useAccount().role === "parent";
  return isParent ? (
    <ParentNoticeView noticeId={noticeId} />
  ) : (
    <StaffNoticeView noticeId={noticeId} />
  );
}
