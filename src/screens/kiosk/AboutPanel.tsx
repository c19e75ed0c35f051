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
      title={kioskName ?? "Kiosk"}
      message="To use this device for something else, an admin revokes it under Admin › Kiosks on another device."
    >
      <Button label="Back to the keypad" onPress={onClose} />
    </Panel>
  );
}
