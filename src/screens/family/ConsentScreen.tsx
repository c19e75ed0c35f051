import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { GuardianPaperConsentRow } from "@/components/consent/GuardianPaperConsentRow";
import { PhotoConsentTerms } from "@/components/consent/PhotoConsentTerms";
import { CheckboxField } from "@/components/forms/CheckboxField";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormBanner } from "@/components/forms/FormBanner";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { grantConsent } from "@/queries/family";
import type { Child } from "@/services/generated/api.schemas";
import { getLanguage } from "@/state/languageStore";
import { PHOTO_CONSENT_TEXT_VERSION } from "@/utils/consentTexts";
import { createNameSchema } from "@/utils/schemas";

import { CONSENT_TEXT_VERSION, ConsentTerms } from "./ConsentTerms";
import { DeclineButton } from "./DeclineButton";

function createConsentSchema() {
  return z.object({
    guardian_name: createNameSchema(t`Enter your full name.`),
    isAgreed: z.boolean().refine((isAgreed) => isAgreed, t`Tick the box to agree.`),
    photoAnswer: z.enum(["agree", "refuse"]).nullable(),
  });
}

// Without an answer, Home asks once.
function listPhotoOptions() {
  return [
    { value: "agree", label: t`Allow photos` },
    { value: "refuse", label: t`No photos` },
    { value: null, label: t`Ask me later` },
  ];
}

export function ConsentScreen({ route }: StackScreenProps<"Consent">) {
  const child = useAccount().children.find(({ id }) => id === route.params.studentId);
  if (child !== undefined) {
    return <ConsentForm key={child.id} child={child} />;
  }
  return (
    <Screen title={t`Your consent`}>
      <ScrollBody>
        <EmptyState
          icon="link-variant-off"
          title={t`This child is not linked`}
          message={t`Ask your academy for a new invite code.`}
        />
      </ScrollBody>
    </Screen>
  );
}

function ConsentForm({ child }: { child: Child }) {
  const { name, age } = child;
  const { closeScreen } = useScreenExit();
  const account = useAccount();
  const form = useApiForm({
    schema: createConsentSchema(),
    defaultValues: { guardian_name: account.display_name, isAgreed: false, photoAnswer: null },
    async onSubmit({ guardian_name, photoAnswer }) {
      const text_language = getLanguage();
      await grantConsent(child.id, {
        guardian_name,
        text_version: CONSENT_TEXT_VERSION,
        text_language,
        photo_consent: photoAnswer
          ? { answer: photoAnswer, text_version: PHOTO_CONSENT_TEXT_VERSION, text_language }
          : undefined,
      });
      closeScreen();
    },
  });
  const footer = (
    <>
      <FormBanner form={form} />
      <Row>
        <DeclineButton child={child} />
        <SubmitButton form={form} label={t`Agree`} style={styles.agree} />
      </Row>
    </>
  );

  return (
    <Screen overline={account.academy?.name} title={t`Your consent`} footer={footer}>
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<Avatar name={name} size={40} />}
            title={age === null ? name : t`${name}, age ${age}`}
            description={
              child.requires_consent
                ? t`Under 14, so a legal guardian must agree.`
                : t`Agree to see ${name}’s data in the app.`
            }
          />
          {child.has_paper_consent && <GuardianPaperConsentRow child={child} />}
        </ListCard>
        <ConsentTerms child={child} />
        <TextField
          control={form.control}
          name="guardian_name"
          label={t`Guardian’s full name`}
          autoCapitalize="words"
          autoComplete="name"
        />
        <CheckboxField
          control={form.control}
          name="isAgreed"
          label={t`I am ${name}’s legal guardian and I agree.`}
        />
        <SectionHeading title={t`Project photos (optional)`} />
        <PhotoConsentTerms childName={name} />
        <ChoiceField
          control={form.control}
          name="photoAnswer"
          label={t`May teachers add photos?`}
          options={listPhotoOptions()}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  agree: { flexGrow: 4 },
});
