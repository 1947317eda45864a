import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listAxeViolations(
  page: Page,
  disabledRules: string[] = [],
) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(disabledRules)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

export function listSmallTargets(page: Page) {
  return page.evaluate(() => {
    const selector =
      'button, input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link]';
    return [...document.querySelectorAll<HTMLElement>(`main :is(${selector})`)]
      .filter(
        element =>
          element.checkVisibility() &&
          Math.min(element.offsetWidth, element.offsetHeight) < 48,
      )
      .map(
        element =>
          `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
      );
  });
}

/** Text that overflows its box, or that an ancestor cuts off with no way to scroll to it. */
export function listClippedTexts(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;

    function isClipped(element: Element) {
      const box = element.getBoundingClientRect();
      let scrollsVertically = false;
      for (
        let parent = element.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        scrollsVertically ||= ['auto', 'scroll'].includes(overflowY);
        const exceedsWidth =
          box.left < bounds.left - TOLERANCE_PX ||
          box.right > bounds.right + TOLERANCE_PX;
        const exceedsHeight =
          box.top < bounds.top - TOLERANCE_PX ||
          box.bottom > bounds.bottom + TOLERANCE_PX;
        if (
          (overflowX !== 'visible' && exceedsWidth) ||
          (overflowY !== 'visible' && !scrollsVertically && exceedsHeight)
        ) {
          return true;
        }
      }
      return (
        element instanceof HTMLElement &&
        element.scrollWidth > element.clientWidth + TOLERANCE_PX
      );
    }

    // Labels on the map are left out: the user pans to them.
    return [...document.querySelectorAll('main div[dir=auto]')]
      .filter(
        element =>
          element.checkVisibility({ opacityProperty: true }) &&
          isClipped(element),
      )
      .map(element => element.textContent);
  });
}
