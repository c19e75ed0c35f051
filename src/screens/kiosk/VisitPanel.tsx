import { t } from "@lingui/core/macro";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import type { VisitAction } from "@/queries/keypad";
import type { Visit } from "@/services/generated/api.schemas";
import { formatTime } from "@/utils/dates";

import { Panel, PANEL_PICTURE_SIZE, PanelIcon } from "./Panel";

interface VisitPanelProps {
  visit: Visit;
  isPending: boolean;
  onConfirm: (action: VisitAction) => void;
  onClose: () => void;
}

export function VisitPanel({ visit, isPending, onConfirm, onClose }: VisitPanelProps) {
  if (visit.state === "just_arrived" || visit.state === "left") {
    return (
      <Panel {...describeVisit(visit)} picture={<PanelIcon icon="check-bold" tone="success" />}>
        <Button label={t`Done`} variant="secondary" onPress={onClose} />
      </Panel>
    );
  }
  const isArriving = visit.state === "expected";
  return (
    <Panel
      {...describeVisit(visit)}
      picture={<Avatar name={visit.name} size={PANEL_PICTURE_SIZE} />}
    >
      <Button
        label={isArriving ? t`I’m here` : t`I’m leaving`}
        icon={isArriving ? "hand-wave" : "exit-run"}
        requiresConnection
        isLoading={isPending}
        isLarge
        onPress={() => onConfirm(isArriving ? "arrival" : "departure")}
      />
      <Button
        label={isArriving ? t`That’s not me` : t`Go back`}
        variant="secondary"
        disabled={isPending}
        onPress={onClose}
      />
    </Panel>
  );
}

function describeVisit({ name, state, timestamp, has_lesson_started }: Visit) {
  const time = formatTime(timestamp);
  switch (state) {
    case "expected":
      return {
        title: t`Hi, ${name}!`,
        message: has_lesson_started
          ? t`Your class started at ${time}.`
          : t`Your class starts at ${time}.`,
      };
    case "just_arrived":
      return { title: t`Welcome, ${name}!`, message: t`You checked in at ${time}.` };
    case "checked_in":
      return { title: t`Leaving, ${name}?`, message: t`You’ve been here since ${time}.` };
    case "left":
      return {
        title: t`Bye, ${name}!`,
        message: t`You checked out at ${time}. If you come back, tell the desk.`,
      };
  }
}
