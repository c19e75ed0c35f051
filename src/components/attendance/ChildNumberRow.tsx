import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";

export function ChildNumberRow({ studentId }: { studentId: string }) {
  const number = useAccount().student_numbers[studentId];
  return (
    <ListRow
      leading={<IconTile icon="dialpad" />}
      title={number ? `Student number ${number}` : "No student number"}
      description={number ? "For checking in at a kiosk" : "Ask the academy for a new one"}
    />
  );
}
