import { useAcademy } from "@/hooks/account";
import { openDialer } from "@/services/dialer";

import { Button } from "./Button";

/** Opens the dialer. Renders nothing if the academy has no phone number. */
export function CallAcademyButton() {
  const phoneNumber = useAcademy().phone_number;
  if (phoneNumber === "") {
    return null;
  }

  return (
    <Button
      label="Call the academy"
      icon="phone-outline"
      variant="secondary"
      isCompact
      onPress={() => openDialer(buildTelUrl(phoneNumber), phoneNumber)}
    />
  );
}

function buildTelUrl(phoneNumber: string): string {
  // The trunk prefix in "+44 (0)20 …" is not dialled after a country code.
  const dialledNumber = phoneNumber.startsWith("+") ? phoneNumber.replace("(0)", "") : phoneNumber;
  return `tel:${dialledNumber.replace(/[^+\d]/g, "")}`;
}
