import { useState } from "react";

import type { DateTimePickerProps } from "@/adapters/DateTimePicker";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { radii, spacing, typography, useColors } from "@/theme";

export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  const inputStyle = {
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.control,
    background: colors.surface,
    color: colors.text,
    font: `17px ${typography.body.fontFamily}`,
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`${title} picker`}
        value={value}
        style={inputStyle}
        onChange={(event) => setValue(event.target.value)}
      />
      <Button label="Done" disabled={value === ""} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
