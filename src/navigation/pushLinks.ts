import type { NavigatorScreenParams } from "@react-navigation/native";
import { useEffect } from "react";
import { z } from "zod";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useAccount } from "@/hooks/account";
import { type Account, NotificationType } from "@/services/generated/api.schemas";
import { closeConfirmation } from "@/state/confirmationStore";
import { selectChild } from "@/state/sessionStore";
import { getMonth } from "@/utils/months";

import { navigationRef } from "./stack";
import type { TabRoutes } from "./types";

const pushLinkSchema = z.object({
  recipient_id: z.string(),
  type: z.enum(NotificationType),
  student_id: z.string().nullish(),
  target: z.string(),
});

type PushLink = z.infer<typeof pushLinkSchema>;

/** Opens the child and the screen of each tapped push. The signed-in stack must be mounted. */
export function usePushLinks(): void {
  const { push } = useAdapters();
  const account = useAccount();
  useEffect(() => push.subscribeToTaps((data) => openPushLink(data, account)), [push, account]);
}

function openPushLink(data: unknown, account: Account): void {
  const link = pushLinkSchema.safeParse(data).data;
  if (link?.recipient_id !== account.id) {
    return;
  }
  if (account.role === "parent" && link.student_id) {
    // For an unlinked child, the screen would show a sibling's data instead.
    if (!account.children.some((child) => child.id === link.student_id)) {
      return;
    }
    selectChild(link.student_id);
  }
  closeConfirmation();
  openLinkedScreen(link, account);
}

function openLinkedScreen({ type, student_id, target }: PushLink, account: Account): void {
  switch (type) {
    case "arrival":
    case "departure":
    case "late":
    case "absent":
      return openTab({ screen: "Attendance", params: { month: getMonth(target) } });
    case "absence_report":
      return account.role === "parent"
        ? openTab({ screen: "Attendance", params: { month: getMonth(target) } })
        : navigationRef.navigate("ParentRequests");
    case "feedback":
      return openTab({ screen: "Messages" });
    case "message":
      // A push about several conversations has no student.
      return student_id
        ? navigationRef.navigate("Conversation", { studentId: student_id, parentId: target })
        : navigationRef.navigate("ParentRequests");
    case "meeting":
      return account.role === "parent"
        ? openTab({ screen: "Messages" })
        : navigationRef.navigate("Meetings");
    case "closure":
    case "makeup":
    case "special":
    case "general":
    case "term":
    case "material":
      // The push about a cancelled closure or lesson has no notice.
      return target === ""
        ? navigationRef.navigate("ComingUp")
        : navigationRef.navigate("Notice", { noticeId: target });
    case "timetable":
      return openTab({ screen: "Notices" });
    case "monthly_report":
      if (student_id) {
        navigationRef.navigate("MonthlyReport", { studentId: student_id, month: target });
      }
      return;
    case "course_completion":
      if (student_id) {
        navigationRef.navigate("Certificate", { studentId: student_id, courseId: target });
      }
      return;
    case "project":
      if (student_id) {
        navigationRef.navigate("Project", { studentId: student_id, projectId: target });
      }
      return;
    case "deletion_request":
      return navigationRef.navigate("DeletionRequests");
  }
}

function openTab(tab: NavigatorScreenParams<TabRoutes>): void {
  navigationRef.navigate("Tabs", tab, { pop: true });
}
