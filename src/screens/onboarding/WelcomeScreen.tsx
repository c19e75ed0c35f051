import { t } from "@lingui/core/macro";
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
    <Screen overline="Codetrail" title={t`Welcome`} leading={null} trailing={<SettingsButton />}>
      <ScrollBody>
        <ReceivedInvitations />
        <HeroSurface>
          <HeroArtwork style={styles.artwork} />
          <Text variant="overline" color="onHeroAccent">
            {t`For parents`}
          </Text>
          <Text role="heading" variant="title" color="onHero">
            {t`Follow your child`}
          </Text>
          <Text color="onHeroSecondary">
            {t`Your academy gives each guardian an invite code. Ask the front desk if you don’t have one.`}
          </Text>
          <Button
            label={t`Enter invite code`}
            icon="ticket-confirmation-outline"
            onPress={() => navigation.navigate("InviteCode")}
          />
        </HeroSurface>
        <Card>
          <Text variant="overline" color="accent">
            {t`For academy owners`}
          </Text>
          <Text role="heading" variant="title">
            {isAcademyCreationOpen ? t`Set up your academy` : t`Sign-up is closed`}
          </Text>
          <Text color="textSecondary">
            {isAcademyCreationOpen
              ? t`Add your courses, classes and students, then invite their parents.`
              : t`An academy can’t be set up at the moment. If you work at one that uses Codetrail, ask its admin to invite you.`}
          </Text>
          {isAcademyCreationOpen && (
            <Button
              label={t`Create academy`}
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
