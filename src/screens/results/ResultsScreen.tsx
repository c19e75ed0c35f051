import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ChildScreen } from "@/components/layout/ChildScreen";
import { ResultsBody } from "@/components/learning/ResultsBody";
import { ProjectGallery } from "@/components/projects/ProjectGallery";
import { ConsentGuard } from "@/components/states/ConsentGuard";

import { type ResultsSection, SectionSwitch } from "./SectionSwitch";

export function ResultsScreen() {
  const [section, setSection] = useState<ResultsSection>("scores");
  const SectionBody = section === "scores" ? ResultsBody : ProjectGallery;
  return (
    <ConsentGuard title={t`Results`}>
      {(child) => (
        <ChildScreen
          title={t`Results`}
          toolbar={<SectionSwitch value={section} onChange={setSection} />}
        >
          <SectionBody student={child} />
        </ChildScreen>
      )}
    </ConsentGuard>
  );
}
