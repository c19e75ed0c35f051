import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Field } from "@/components/forms/Field";
import { Input } from "@/components/forms/Input";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { type RosterDraft, usePreviewRoster, useShareRosterTemplate } from "@/queries/rosterImport";
import { showSnackbar } from "@/state/snackbarStore";
import { useColors } from "@/theme";

import { RequestBanner } from "./RequestBanner";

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
      showSnackbar("We couldn’t open that file. Please try again.");
    }
  }

  const footer = (
    <>
      <RequestBanner error={previewRoster.error} />
      {hasPastedText && (
        <Button
          label="Preview pasted cells"
          requiresConnection
          disabled={previewRoster.isPending}
          isLoading={previewRoster.isPending && !isFileRequest}
          onPress={() => previewRoster.mutate({ text: pastedText })}
        />
      )}
      <Button
        label="Choose a file"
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
    <Screen overline="Step 1 of 3" title="Import students" footer={footer}>
      <ScrollBody>
        <HeroSurface>
          <View>
            <Text variant="overline" color="onHeroAccent">
              Excel or CSV
            </Text>
            <Text role="heading" variant="title" color="onHero">
              Use the list you have
            </Text>
          </View>
          <Text color="onHeroSecondary">
            One row per student, up to 5,000. You check everything before it is saved.
          </Text>
        </HeroSurface>
        <ListCard>
          <ListRow
            leading={<IconTile icon="table-check" />}
            title="Needed columns"
            description="Name and birth date"
          />
          <ListRow
            leading={<IconTile icon="table-plus" />}
            title="Optional columns"
            description="School level, class, own course and days, guardian e-mail, and contacts’ phone, name and relation"
          />
          <TemplateRow />
        </ListCard>
        <Card>
          <Field label="Or paste cells">
            <Input
              aria-label="Or paste cells"
              placeholder="Copy rows from a spreadsheet, with their header"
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
  const colors = useColors();
  const download = useShareRosterTemplate();
  return (
    <ListRow
      leading={<IconTile icon="tray-arrow-down" />}
      title="Get a template"
      description="An empty Excel file with these columns"
      trailing={download.isPending && <ActivityIndicator color={colors.accent} aria-hidden />}
      requiresConnection
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  pasteInput: { height: 132 },
});
