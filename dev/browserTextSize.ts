import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/**
 * Emulates a phone's text size setting, which react-native-web does not have. The scale is the
 * local storage's `font-scale`, and applies from the window's next resize.
 */
export function emulateTextSize(): void {
  const observer = new MutationObserver(applyFontScale);
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(localStorage.getItem("font-scale") ?? 1);
    applyFontScale();
    observer.observe(document.body, { childList: true, subtree: true });
  });
}

function applyFontScale(): void {
  const { fontScale } = Dimensions.get("window");
  scaleText(document.body, fontScale);
  for (const element of document.querySelectorAll<HTMLElement>("[dir]")) {
    const maxFontScale = findMaxFontScale(element);
    if (maxFontScale !== undefined) {
      scaleText(element, Math.min(fontScale, maxFontScale));
    }
  }
}

/** Has an effect only in a phone's browser, or in Chromium's emulation of one. */
function scaleText(element: HTMLElement, fontScale: number): void {
  element.style.setProperty("text-size-adjust", `${fontScale * 100}%`);
}

/** The DOM does not get these props, so they are read from the components that render `element`. */
function findMaxFontScale(element: HTMLElement): number | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  let fiber: Fiber | null = fiberEntry?.[1].return ?? null;
  while (fiber !== null && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return undefined;
}
