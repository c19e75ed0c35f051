import { t } from "@lingui/core/macro";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Text } from "@/components/ui/Text";
import {
  describeTimezone,
  formatTimezone,
  getTimezoneCity,
  searchTimezones,
} from "@/utils/timezones";

import { Field, type FormFieldProps } from "./Field";
import { PickerButton } from "./PickerButton";
import { SearchInput } from "./SearchInput";

const MAX_RESULT_COUNT = 8;

/** A field whose value is an IANA time zone name. */
export function TimezoneField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isSearching, setIsSearching] = useState(false);

  function handleSelect(timezone: string) {
    onChange(timezone);
    setIsSearching(false);
  }

  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={fieldProps.label}
        valueText={formatTimezone(value)}
        icon={isSearching ? "chevron-up" : "chevron-down"}
        isInvalid={fieldState.invalid}
        onPress={() => setIsSearching(!isSearching)}
      />
      {isSearching && <TimezoneSearch selectedTimezone={value} onSelect={handleSelect} />}
    </Field>
  );
}

interface TimezoneSearchProps {
  selectedTimezone: string;
  onSelect: (timezone: string) => void;
}

function TimezoneSearch({ selectedTimezone, onSelect }: TimezoneSearchProps) {
  const [searchText, setSearchText] = useState("");
  const hasSearchText = searchText.trim() !== "";
  const zones = hasSearchText ? searchTimezones(searchText).slice(0, MAX_RESULT_COUNT) : [];
  return (
    <>
      <SearchInput
        label={t`Search a city or country`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {zones.length > 0 && (
        <ListCard>
          {zones.map((zone) => (
            <OptionRow
              key={zone.name}
              role="radio"
              label={getTimezoneCity(zone.name)}
              description={describeTimezone(zone)}
              isSelected={zone.name === selectedTimezone}
              onPress={() => onSelect(zone.name)}
            />
          ))}
        </ListCard>
      )}
      {hasSearchText && zones.length === 0 && (
        <Text color="textSecondary">{t`No match. Try the nearest large city.`}</Text>
      )}
    </>
  );
}
