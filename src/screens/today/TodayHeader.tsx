import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchInput } from "@/components/forms/SearchInput";
import { SettingsButton } from "@/components/layout/HeaderButtons";
import { HeroHeader } from "@/components/layout/HeroHeader";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useElapsedDayCount, useToday } from "@/hooks/academyTime";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { Today } from "@/services/generated/api.schemas";
import { parseAcademyTime } from "@/utils/dates";

import { ParentRequestsButton } from "./ParentRequestsButton";

interface TodayHeaderProps {
  query: ScreenQuery<Today>;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** Shown between the title and the search field. */
  children: ReactNode;
}

export function TodayHeader({ query, searchText, onSearchTextChange, children }: TodayHeaderProps) {
  const today = query.data;
  const currentDate = useToday();
  const isEarlierDay = useElapsedDayCount(query.updatedAt) > 0 && today !== undefined;
  const dateFormat = t({ message: "dddd D MMMM", context: "Day.js format" });
  return (
    <HeroHeader>
      <Row>
        <View style={styles.titles}>
          <Text variant="overline" color="onHeroAccent" maxFontSizeMultiplier={1.2}>
            {parseAcademyTime(today?.date ?? currentDate).format(dateFormat)}
          </Text>
          <Text role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
            {isEarlierDay ? t`Last known` : t`Today`}
          </Text>
        </View>
        <ParentRequestsButton today={today} />
        <SettingsButton variant="hero" />
      </Row>
      {children}
      <SearchInput
        label={t`Search a student`}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
