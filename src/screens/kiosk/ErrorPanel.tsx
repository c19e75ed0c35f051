import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { hasErrorStatus, isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { getDeskMessage } from "./OutageNotice";
import { Panel, PanelIcon } from "./Panel";

// Only for these statuses is the server's message written for a child.
const REFUSAL_STATUSES = [404, 429];

export function ErrorPanel({ error, onClose }: { error: Error; onClose: () => void }) {
  return (
    <Panel {...describeError(error)} picture={<PanelIcon icon="face-agent" tone="warning" />}>
      <Button label={t`OK`} onPress={onClose} />
    </Panel>
  );
}

function describeError(error: Error) {
  if (hasErrorStatus(error, REFUSAL_STATUSES)) {
    return { title: t`Need a hand?`, message: getErrorMessage(error) };
  }
  // A request without a response may or may not have been saved, so the text claims neither.
  return {
    title: isUnreachableError(error) ? t`No connection` : t`Something went wrong`,
    message: getDeskMessage(),
  };
}
