import { ChildScreen } from "@/components/layout/ChildScreen";
import { ResultsBody } from "@/components/learning/ResultsBody";
import { ConsentGuard } from "@/components/states/ConsentGuard";

export function ResultsScreen() {
  return (
    <ConsentGuard title="Results">
      {(child) => (
        <ChildScreen title="Results">
          <ResultsBody student={child} />
        </ChildScreen>
      )}
    </ConsentGuard>
  );
}
