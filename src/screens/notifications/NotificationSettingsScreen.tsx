import { SectionsSkeleton } from "@/components/states/Skeleton";
import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { PushDisabledBanner } from "@/components/states/PushDisabledBanner";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useNotificationPreferencesQuery } from "@/queries/notifications";
import type { NotificationPreference } from "@/services/generated/api.schemas";

import { PreferenceRow } from "./PreferenceRow";
import { PREFERENCE_SECTIONS, type PreferenceSection } from "./preferenceSections";

export function NotificationSettingsScreen() {
  const query = useNotificationPreferencesQuery();
  return (
    <Screen overline={t`Settings`} title={t`Notifications`}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load your notification settings`}
        skeleton={<SectionsSkeleton />}
      >
        {(preferences) => (
          <>
            <PushDisabledBanner action="enablePush" />
            {PREFERENCE_SECTIONS.map((section) => (
              <ToggleSection key={section.title.id} section={section} preferences={preferences} />
            ))}
            <Text variant="caption" color="textSecondary" isCentered>
              {t`Whatever you turn off still appears in the app.`}
            </Text>
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

interface ToggleSectionProps {
  section: PreferenceSection;
  /** The server returns only the notification types that the user's role receives. */
  preferences: NotificationPreference[];
}

function ToggleSection({ section, preferences }: ToggleSectionProps) {
  const enabledByType = new Map(preferences.map(({ type, enabled }) => [type, enabled]));
  const toggles = section.toggles.filter((toggle) => enabledByType.has(toggle.type));
  if (toggles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(section.title)} />
      <ListCard>
        {toggles.map((toggle) => (
          <PreferenceRow
            key={toggle.type}
            toggle={toggle}
            isEnabled={enabledByType.get(toggle.type) === true}
          />
        ))}
      </ListCard>
      {section.hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t(section.hint)}
        </Text>
      )}
    </>
  );
}
