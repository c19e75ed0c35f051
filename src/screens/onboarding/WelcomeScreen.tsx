import { StyleSheet } from "react-native";

import { HeroArtwork } from "@/components/artwork/HeroArtwork";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { spacing } from "@/theme";

import { ReceivedInvitations } from "./ReceivedInvitations";

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">) {
  const isAcademyCreationOpen = useAccount().is_academy_creation_open;
  return (
    <Screen overline="Codetrail" title="Welcome" leading={null} trailing={<SettingsButton />}>
      <ScrollBody>
        <ReceivedInvitations />
        <HeroSurface>
          <HeroArtwork style={styles.artwork} />
          <Text variant="overline" color="onHeroAccent">
            For parents
          </Text>
          <Text role="heading" variant="title" color="onHero">
            Follow your child
          </Text>
          <Text color="onHeroSecondary">
            Your academy gives each guardian an 8-character invite code. Ask the front desk if you
            don’t have one.
          </Text>
          <Button
            label="Enter invite code"
            icon="ticket-confirmation-outline"
            onPress={() => navigation.navigate("InviteCode")}
          />
        </HeroSurface>
        <Card>
          <Text variant="overline" color="accent">
            For academy owners
          </Text>
          <Text role="heading" variant="title">
            {isAcademyCreationOpen ? "Set up your academy" : "Sign-up is closed"}
          </Text>
          <Text color="textSecondary">
            {isAcademyCreationOpen
              ? "Add your courses, classes and students, then invite their parents."
              : "An academy can’t be set up at the moment. If you work at one that uses Codetrail, ask its admin to invite you."}
          </Text>
          {isAcademyCreationOpen && (
            <Button
              label="Create academy"
              icon="domain"
              variant="secondary"
              onPress={() => navigation.navigate("CreateAcademy")}
            />
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { marginHorizontal: -spacing.lg },
});
