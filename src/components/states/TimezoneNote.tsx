import { t } from "@lingui/core/macro";
import dayjs from "dayjs";

import { Text } from "@/components/ui/Text";
import { useAcademyUtcOffset } from "@/hooks/academyTime";
import { useAcademy } from "@/hooks/account";
import { getTimezoneCity } from "@/utils/timezones";

/** Names the academy's time zone if the phone's differs. Place it on screens that show times. */
export function TimezoneNote() {
  const academy = useAcademy();
  const academyUtcOffset = useAcademyUtcOffset();
  if (academyUtcOffset === dayjs().utcOffset()) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t`Times are in ${{ city: getTimezoneCity(academy.timezone) }} time`}
    </Text>
  );
}
