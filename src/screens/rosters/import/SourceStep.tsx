import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Field } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { DownloadRow } from "@/components/ui/DownloadRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { type RosterDraft, usePreviewRoster, useShareRosterTemplate } from "@/queries/rosterImport";
import { showSnackbar } from "@/state/snackbarStore";

import { RequestBanner } from "./RequestBanner";
import { SourceErrorBanner } from "./SourceErrorBanner";

interface SourceStepProps {
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  onPreview: (draft: RosterDraft) => void;
}

export function SourceStep({ pastedText, onPastedTextChange, onPreview }: SourceStepProps) {
  const { filePicker } = useAdapters();
  const previewRoster = usePreviewRoster(onPreview);
  const hasPastedText = pastedText.trim() !== "";
  const isFileRequest = previewRoster.variables?.file !== undefined;

  async function previewFile() {
    try {
      const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
      if (file) {
        previewRoster.mutate({ file: file.formValue });
      }
    } catch {
      showSnackbar(t`We couldn’t open that file. Please try again.`);
    }
  }

  const footer = (
    <>
      <RequestBanner />
      {hasPastedText && (
        <Button
          label={t`Preview pasted cells`}
          requiresConnection
          disabled={previewRoster.isPending}
          isLoading={previewRoster.isPending && !isFileRequest}
          onPress={() => previewRoster.mutate({ text: pastedText })}
        />
      )}
      <Button
        label={t`Choose a file`}
        icon="file-upload-outline"
        variant={hasPastedText ? "secondary" : "primary"}
        requiresConnection
        disabled={previewRoster.isPending}
        isLoading={previewRoster.isPending && isFileRequest}
        onPress={previewFile}
      />
    </>
  );

  return (
    <Screen overline={t`Step 1 of 3`} title={t`Import students`} footer={footer}>
      <ScrollBody>
        <HeroSurface>
          <View>
            <Text variant="overline" color="onHeroAccent">{t`Excel or CSV`}</Text>
            <Text role="heading" variant="title" color="onHero">{t`Use the list you have`}</Text>
          </View>
          <Text color="onHeroSecondary">{t`One row per student, up to 5,000. You check everything before it is saved.`}</Text>
        </HeroSurface>
        <ListCard>
          <ListRow
            leading={<IconTile icon="table-check" />}
            title={t`Required columns`}
            description={t`Name and birth date`}
          />
          <ListRow
            leading={<IconTile icon="table-plus" />}
            title={t`Optional columns`}
            description={t`School level, class, own course and days, guardian e-mail, and contacts’ phone, name and relation`}
          />
          <TemplateRow />
        </ListCard>
        {previewRoster.error && <SourceErrorBanner error={previewRoster.error} />}
        <Card>
          <Field label={t`Or paste cells`}>
            <Input
              aria-label={t`Or paste cells`}
              placeholder={t`Copy rows from a spreadsheet, with their header`}
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              value={pastedText}
              style={styles.pasteInput}
              onChangeText={onPastedTextChange}
            />
          </Field>
        </Card>
      </ScrollBody>
    </Screen>
  );
}

function TemplateRow() {
  const shareTemplate = useShareRosterTemplate();
  return (
    <DownloadRow
      icon="tray-arrow-down"
      title={t`Get a template`}
      description={t`An empty Excel file with these columns`}
      isLoading={shareTemplate.isPending}
      onPress={() => shareTemplate.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  pasteInput: { height: 132 },
});
