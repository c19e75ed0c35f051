import type { Page } from "@playwright/test";

/**
 * Returns the words on the current screen that are cut off or broken across lines. An English word
 * may be users' text, so it is exempt if it is very long, in an address, or in a truncated preview.
 */
export function findClippedWords(page: Page) {
  return page.evaluate(() => {
    const KOREAN_WORD = /[가-힣]+/g;
    const ANY_WORD = /[가-힣]+|(?<!\S)[A-Za-z0-9:%]{1,13}(?=[.,?!]?(\s|$))/g;

    function isCutOff(wordRect: DOMRect, element: Element | null): boolean {
      if (element === null) {
        return false;
      }
      const { overflowX, overflowY } = getComputedStyle(element);
      const { left, right, bottom } = element.getBoundingClientRect();
      if (overflowX === "hidden" && (wordRect.left < left - 1 || wordRect.right > right + 1)) {
        return true;
      }
      if (overflowY === "hidden" && wordRect.bottom > bottom + 2) {
        return true;
      }
      const isScrollable = overflowX === "auto" || overflowY === "auto";
      return !isScrollable && isCutOff(wordRect, element.parentElement);
    }

    function listClippedWords(node: Node) {
      const isTruncatable = getComputedStyle(node.parentElement).textOverflow === "ellipsis";
      const matches = node.textContent.matchAll(isTruncatable ? KOREAN_WORD : ANY_WORD);
      const clippedMatches = [...matches].filter((match) => {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rects = [...range.getClientRects()];
        return rects.length > 1 || rects.some((rect) => isCutOff(rect, node.parentElement));
      });
      return clippedMatches.map(([word]) => `${word} in "${node.textContent}"`);
    }

    return [...document.body.querySelectorAll(':not([aria-hidden="true"] *)')]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap(listClippedWords);
  });
}
