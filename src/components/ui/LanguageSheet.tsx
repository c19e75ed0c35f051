import { t } from "@lingui/core/macro";

import { type Language, LANGUAGE_OPTIONS } from "@/i18n/languages";
import { useLanguageStore } from "@/state/languageStore";

import { ListCard } from "./Card";
import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  const options = [{ value: null, label: t`Same as this phone` }, ...LANGUAGE_OPTIONS];

  function handleSelect(language: Language | null) {
    onClose();
    useLanguageStore.setState({ chosenLanguage: language });
  }

  return (
    <Sheet title={t`Language`} onClose={onClose}>
      <ListCard>
        {options.map(({ value, label }) => (
          <OptionRow
            key={label}
            role="radio"
            label={label}
            isSelected={value === chosenLanguage}
            onPress={() => handleSelect(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
