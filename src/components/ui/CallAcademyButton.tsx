import { t } from "@lingui/core/macro";

import { useAcademy } from "@/hooks/account";

import { Button } from "./Button";
import { openDialer } from "./dialer";
import { IconButton } from "./IconButton";

/** Opens the dialer. Renders nothing if the academy has no phone number. */
export function CallAcademyButton({ isIconOnly }: { isIconOnly?: boolean }) {
  const phoneNumber = useAcademy().phone_number;
  if (phoneNumber === "") {
    return null;
  }
  const label = t`Call the academy`;
  const callAcademy = () => openDialer(buildTelUrl(phoneNumber), phoneNumber);
  if (isIconOnly) {
    return <IconButton icon="phone-outline" aria-label={label} onPress={callAcademy} />;
  }
  return (
    <Button
      label={label}
      icon="phone-outline"
      variant="secondary"
      isCompact
      onPress={callAcademy}
    />
  );
}

function buildTelUrl(phoneNumber: string): string {
  // The trunk prefix in "+44 (0)20 …" is not dialled after a country code.
  const dialledNumber = phoneNumber.startsWith("+") ? phoneNumber.replace("(0)", "") : phoneNumber;
  return `tel:${dialledNumber.replace(/[^+\d]/g, "")}`;
}
