import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";
import Animated from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useAndroidBackButton } from "@/hooks/androidBackButton";
import type { Picture } from "@/services/generated/api.schemas";
import { useColors } from "@/theme";

import { usePageSwipe } from "./usePageSwipe";
import { usePictureZoom } from "./usePictureZoom";
import { ViewerFooter, ViewerHeader } from "./ViewerBars";
import { ViewerPage } from "./ViewerPage";

interface ViewerProps {
  pictures: Picture[];
  title: string;
  onClose: () => void;
}

interface VisibleViewerProps extends ViewerProps {
  currentPicture: Picture;
  onIndexChange: (index: number) => void;
}

/** Shows `pictures` over the whole screen, to zoom and swipe. It is open while it is mounted. */
export function PictureViewer({ initialIndex, ...props }: ViewerProps & { initialIndex: number }) {
  const [index, setIndex] = useState(initialIndex);
  // The portal is above the navigator, so the viewer would cover a screen that a push opens.
  const isFocused = useIsFocused();
  // A live update can remove pictures while the viewer is open.
  const currentPicture = props.pictures[index] ?? props.pictures.at(-1);
  if (!isFocused || currentPicture === undefined) {
    return null;
  }
  return (
    <Portal>
      <VisibleViewer {...props} currentPicture={currentPicture} onIndexChange={setIndex} />
    </Portal>
  );
}

function VisibleViewer(props: VisibleViewerProps) {
  const { pictures, currentPicture, title, onIndexChange, onClose } = props;
  const colors = useColors();
  const viewport = useSafeAreaFrame();
  const index = pictures.indexOf(currentPicture);
  const pictureZoom = usePictureZoom({ picture: currentPicture, viewport });

  function showPage(nextIndex: number) {
    pictureZoom.resetZoom();
    onIndexChange(nextIndex);
  }

  const swipe = usePageSwipe({
    index,
    pageCount: pictures.length,
    pageWidth: viewport.width,
    isEnabled: !pictureZoom.isZoomed,
    onIndexChange: showPage,
    onDismiss: onClose,
  });
  useAndroidBackButton(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.viewer, { backgroundColor: colors.viewer }]}
    >
      <StatusBar style="light" />
      <GestureDetector gesture={Gesture.Simultaneous(pictureZoom.gesture, swipe.gesture)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[styles.pages, { width: viewport.width * pictures.length }, swipe.style]}
          >
            {pictures.map((picture, pageIndex) => (
              <View key={picture.id} aria-hidden={pageIndex !== index} style={styles.page}>
                <ViewerPage
                  picture={picture}
                  label={t`${title}, picture ${{ pageNumber: pageIndex + 1 }} of ${{ pictureCount: pictures.length }}`}
                  zoom={pageIndex === index ? pictureZoom.zoom : undefined}
                />
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerHeader picture={currentPicture} title={title} onClose={onClose} />
      <ViewerFooter
        index={index}
        pictureCount={pictures.length}
        isZoomed={pictureZoom.isZoomed}
        onIndexChange={showPage}
        onToggleZoom={() => pictureZoom.toggleZoom()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { justifyContent: "space-between", overflow: "hidden" },
  pages: { flex: 1, flexDirection: "row" },
  page: { flex: 1, overflow: "hidden" },
});
