import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useSharePicture } from "@/queries/pictures";
import type { Picture } from "@/services/generated/api.schemas";
import { spacing, useColors } from "@/theme";

interface ViewerHeaderProps {
  picture: Picture;
  title: string;
  onClose: () => void;
}

export function ViewerHeader({ picture, title, onClose }: ViewerHeaderProps) {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const sharePicture = useSharePicture();
  return (
    <Row style={[styles.bar, { paddingTop, backgroundColor: colors.viewerBar }]}>
      <IconButton icon="close" aria-label={t`Close`} variant="hero" onPress={onClose} />
      <Text
        role="heading"
        variant="heading"
        color="onHero"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="share-variant-outline"
        aria-label={t`Share this picture`}
        variant="hero"
        requiresConnection
        disabled={sharePicture.isPending}
        onPress={() => sharePicture.mutate({ picture, title })}
      />
    </Row>
  );
}

interface ViewerFooterProps {
  index: number;
  pictureCount: number;
  isZoomed: boolean;
  onIndexChange: (index: number) => void;
  onToggleZoom: () => void;
}

/** Has a button for each gesture, for people who cannot swipe or pinch. */
export function ViewerFooter(props: ViewerFooterProps) {
  const { index, pictureCount, isZoomed, onIndexChange, onToggleZoom } = props;
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Row style={[styles.bar, { paddingBottom, backgroundColor: colors.viewerBar }]}>
      {pictureCount > 1 && (
        <>
          <IconButton
            icon="chevron-left"
            aria-label={t`Previous picture`}
            variant="hero"
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text variant="bodyBold" color="onHero" isCentered style={styles.counter}>
            {t`${{ pageNumber: index + 1 }} of ${pictureCount}`}
          </Text>
          <IconButton
            icon="chevron-right"
            aria-label={t`Next picture`}
            variant="hero"
            disabled={index === pictureCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </>
      )}
      <IconButton
        icon={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
        aria-label={isZoomed ? t`Zoom out` : t`Zoom in`}
        variant="hero"
        style={styles.zoomButton}
        onPress={onToggleZoom}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
  counter: { minWidth: 56 },
  zoomButton: { marginLeft: "auto" },
});
