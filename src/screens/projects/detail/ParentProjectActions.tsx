import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { ReplyButton } from "@/components/conversations/ReplyButton";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useOpenLink } from "@/hooks/links";
import { useIsNarrowWindow } from "@/hooks/windowSize";
import type { Project } from "@/services/generated/api.schemas";

export function ParentProjectActions({ project }: { project: Project }) {
  const openLink = useOpenLink();
  const isNarrow = useIsNarrowWindow();
  const hasLink = project.link !== "";
  return (
    <ScreenFooter>
      <Row wraps>
        <ReplyButton
          studentId={project.student_id}
          quote={{ kind: "project", id: project.id, text: project.title }}
          variant={hasLink ? "secondary" : "primary"}
          isCompact={isNarrow}
          style={styles.replyButton}
        />
        {hasLink && (
          <Button
            label={t`Open the project`}
            icon="open-in-new"
            isCompact={isNarrow}
            style={styles.openButton}
            onPress={() => openLink(project.link)}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  replyButton: { flexGrow: 1 },
  openButton: { flexGrow: 4, flexShrink: 1 },
});
