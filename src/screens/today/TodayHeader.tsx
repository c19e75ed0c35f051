import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchInput } from "@/components/forms/SearchInput";
import { SettingsButton } from "@/components/layout/HeaderButtons";
import { HeroHeader } from "@/components/layout/HeroHeader";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import type { Today } from "@/services/generated/api.schemas";
import { parseAcademyTime } from "@/utils/dates";

import { MeetingRequestsButton } from "./MeetingRequestsButton";

interface TodayHeaderProps {
  today: Today | undefined;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** Shown between the title and the search field. */
  children: ReactNode;
}

export function TodayHeader({ today, searchText, onSearchTextChange, children }: TodayHeaderProps) {
  const currentDate = useToday();
  return (
    <HeroHeader>
      <Row>
        <View style={styles.titles}>
          <Text variant="overline" color="onHeroAccent" maxFontSizeMultiplier={1.2}>
            {parseAcademyTime(today?.date ?? currentDate).format("dddd D MMMM")}
          </Text>
          <Text role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
            Today
          </Text>
        </View>
        <MeetingRequestsButton requestCount={today?.meeting_request_count} />
        <SettingsButton variant="hero" />
      </Row>
      {children}
      <SearchInput label="Search a student" value={searchText} onChangeText={onSearchTextChange} />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
