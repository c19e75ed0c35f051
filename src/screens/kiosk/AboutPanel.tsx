import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent } from "react";

import { Button } from "@/components/ui/Button";

import { Panel, PanelIcon } from "./Panel";

const CLOSE_TIMEOUT_MS = 20_000;

interface AboutPanelProps {
  kioskName: string | undefined;
  onClose: () => void;
}

export function AboutPanel({ kioskName, onClose }: AboutPanelProps) {
  const closePanel = useEffectEvent(onClose);
  useEffect(() => {
    const timeoutId = setTimeout(() => closePanel(), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Panel
      picture={<PanelIcon icon="dialpad" tone="accent" />}
      title={kioskName ?? t`Kiosk`}
      message={t`To use this device for something else, an admin revokes it under Admin › Kiosks on another device.`}
    >
      <Button label={t`Back to the keypad`} onPress={onClose} />
    </Panel>
  );
}
