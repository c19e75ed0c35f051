import type { Option } from "@/components/ui/Chip";
import type { ListStudentsFilter, StudentCounts } from "@/services/generated/api.schemas";
import { formatNumber, joinDetails } from "@/utils/text";

const COUNTED_FILTERS: Option<ListStudentsFilter>[] = [
  { value: "needs_attention", label: "Needs attention" },
  { value: "consent_missing", label: "No consent" },
  { value: "no_guardian", label: "No guardian" },
  { value: "archived", label: "Archived" },
];

export function buildFilterOptions(counts?: StudentCounts): Option<ListStudentsFilter>[] {
  const countedOptions = COUNTED_FILTERS.map(({ value, label }) => {
    const count = counts?.[value] ?? 0;
    return { value, label: joinDetails(label, count > 0 && formatNumber(count)) };
  });
  return [{ value: "all", label: "All" }, ...countedOptions];
}
