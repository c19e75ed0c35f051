import { useEffect, useState } from "react";

import { convertToAcademyTime, formatIsoDate, getUtcOffsetMinutes } from "@/utils/dates";

import { useAccount } from "./account";

const CLOCK_INTERVAL_MS = 30_000;

export function useAcademyUtcOffset(): number {
  return getUtcOffsetMinutes(useAccount().server_time);
}

/** Returns the current date in the academy's time zone as "YYYY-MM-DD". */
export function useToday(): string {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return formatIsoDate(convertToAcademyTime(now, useAcademyUtcOffset()));
}
