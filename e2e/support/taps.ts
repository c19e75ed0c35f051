import type { Page } from "@playwright/test";

/** Returns a function that reads the number of taps on `page` since this call. */
export async function createTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
