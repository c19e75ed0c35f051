import { t } from "@lingui/core/macro";
import { useState } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { LanguageSheet } from "@/components/ui/LanguageSheet";
import { ListRow } from "@/components/ui/ListRow";
import languageNames from "@/i18n/languageNames.json";
import { useLanguage } from "@/state/languageStore";

export function LanguageRow() {
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="web" />}
        title={t`Language`}
        description={languageNames[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
