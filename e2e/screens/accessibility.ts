import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TOUCH_TARGET_SIZE = 44;
// Excludes switches, whose `hitSlop` has no effect in a browser.
const CONTROL_SELECTOR =
  "[role=button], [role=tab], [role=radio], [role=checkbox], input:not([role=switch]), textarea";

export async function findSeriousViolations(page: Page) {
  // Keyboard scrolling applies to a browser, not to a phone.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function findSmallTouchTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      // A control that was unmounted after the locator matched it has no size.
      controls
        .filter((control) => control.isConnected)
        .map((control) => ({
          label: control.ariaLabel ?? control.textContent,
          size: Math.min(control.offsetWidth, control.offsetHeight),
        })),
    );
  return targets.filter(({ size }) => size < MIN_TOUCH_TARGET_SIZE);
}
