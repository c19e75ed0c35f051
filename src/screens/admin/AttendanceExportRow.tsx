import { t } from "@lingui/core/macro";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import { useShareAttendanceWorkbook } from "@/queries/attendance";
import { getMonth } from "@/utils/months";

export function AttendanceExportRow({ initialMonth }: { initialMonth: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="file-table-outline" />}
        title={t`Export attendance`}
        description={t`One month as an Excel workbook`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AttendanceExportSheet initialMonth={initialMonth} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface AttendanceExportSheetProps {
  initialMonth: string;
  onClose: () => void;
}

function AttendanceExportSheet({ initialMonth, onClose }: AttendanceExportSheetProps) {
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(initialMonth);
  const shareWorkbook = useShareAttendanceWorkbook(onClose);
  return (
    <Sheet title={t`Export attendance`} onClose={onClose}>
      <Text color="textSecondary">
        {t`The workbook has each student’s totals and rate, and every day with its times. It names children, so share it with care.`}
      </Text>
      <MonthPicker month={month} maxMonth={currentMonth} onChange={setMonth} />
      <Button
        label={t`Export workbook`}
        icon="export-variant"
        requiresConnection
        isLoading={shareWorkbook.isPending}
        onPress={() => shareWorkbook.mutate(month)}
      />
    </Sheet>
  );
}
