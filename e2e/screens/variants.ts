import type { Page, ViewportSize } from "@playwright/test";

export const NARROW_VIEWPORT = { width: 320, height: 640 };

export interface DisplaySettings {
  colorScheme?: "light" | "dark";
  fontScale?: number;
  viewport?: ViewportSize;
}

/** By project, and then by the directory of the variant's screenshots. */
export const VARIANTS: Record<string, Record<string, DisplaySettings>> = {
  english: {
    light: {},
    dark: { colorScheme: "dark" },
    narrow: { viewport: NARROW_VIEWPORT },
    "large-text": { fontScale: 2 },
  },
  korean: { korean: {} },
};

/** Changes the settings of the open screen, which is faster than opening it for each variant. */
export async function applyDisplaySettings(
  page: Page,
  { colorScheme = "light", fontScale = 1, viewport }: DisplaySettings,
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((value) => {
    localStorage.setItem("font-scale", value);
    window.visualViewport.dispatchEvent(new Event("resize"));
  }, String(fontScale));
}

/** Returns a function that restores the scroll offsets, which a change of layout shifts. */
export async function saveScrollOffsets(page: Page) {
  const offsets = await page.evaluateHandle(() =>
    [...document.querySelectorAll("div")].map((element) => ({ element, top: element.scrollTop })),
  );
  return () =>
    offsets.evaluate((entries) => {
      for (const { element, top } of entries) {
        element.scrollTop = top;
      }
    });
}
