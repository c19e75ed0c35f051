import { t } from "@lingui/core/macro";
import { useState } from "react";
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from "react-native";

import { PictureView } from "@/components/pictures/PictureView";
import { PictureViewer } from "@/components/pictures/PictureViewer";
import { Pill } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import type { Picture } from "@/services/generated/api.schemas";
import { radii, spacing } from "@/theme";

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;

export function PhotoPager({ photos, title }: { photos: Picture[]; title: string }) {
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // An edit can remove the photo that is shown.
  const pageNumber = Math.min(pageIndex + 1, photos.length);

  function updatePageIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    setPageIndex(Math.round(Math.max(contentOffset.x, 0) / layoutMeasurement.width));
  }

  return (
    <View
      style={[styles.pager, { aspectRatio: getAspectRatio(photos) }]}
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent)}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t`Enlarge photo ${{ photoNumber: index + 1 }} of ${{ photoCount: photos.length }}`}
            style={{ width: pageWidth, height: "100%" }}
            onPress={() => setViewerIndex(index)}
          >
            <PictureView
              picture={photo}
              label={t`Photo of ${title}`}
              variant="full"
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Pill
            label={t`${pageNumber} of ${{ pictureCount: photos.length }}`}
            maxFontSizeMultiplier={1.4}
          />
        </View>
      )}
      {viewerIndex !== null && (
        <PictureViewer
          pictures={photos}
          initialIndex={viewerIndex}
          title={title}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

/** Returns the ratio of the tallest photo, within the limits. */
function getAspectRatio(photos: Picture[]): number {
  const ratios = photos.map(({ width, height }) => width / height);
  return Math.max(MIN_ASPECT_RATIO, Math.min(MAX_ASPECT_RATIO, ...ratios));
}

const styles = StyleSheet.create({
  pager: { borderRadius: radii.card, overflow: "hidden" },
  counter: { position: "absolute", right: spacing.md, bottom: spacing.md, pointerEvents: "none" },
});
