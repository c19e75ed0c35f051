import { use, useRef } from "react";
import { View } from "react-native";

import { ScrollToViewContext } from "@/components/layout/ScrollBody";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

/** Scrolls itself into view. With large text, the message is too long for the screen's footer. */
export function SourceErrorBanner({ error }: { error: Error }) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);

  function scrollIntoView() {
    if (viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={scrollIntoView}>
      <ErrorBanner message={getErrorMessage(error)} isUnreachable={isUnreachableError(error)} />
    </View>
  );
}
