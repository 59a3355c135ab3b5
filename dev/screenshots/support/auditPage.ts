import type {Page} from '@playwright/test';

/** Returns the controls without a name or under 44 points, and the text that overflows horizontally. */
export function auditPage(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44;
    const CONTROL_SELECTOR =
      'button, input, textarea, a, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio], [role=menuitem]';

    const getName = (element: HTMLElement) =>
      (element.getAttribute('aria-label') ?? element.innerText)
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, 40);

    const listVisibleElements = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );

    const isInHorizontalScrollView = (element: Element | null): boolean =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScrollView(element.parentElement));

    const findings: string[] = [];
    for (const control of listVisibleElements(CONTROL_SELECTOR)) {
      const {offsetWidth, offsetHeight} = control;
      const {x, y} = control.getBoundingClientRect();
      const role = control.role ?? control.localName;
      if (!getName(control)) {
        findings.push(
          `${role} at ${Math.round(x)},${Math.round(y)} has no accessible name`,
        );
      }
      if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE) {
        findings.push(
          `${role} "${getName(control)}" is only ${offsetWidth}x${offsetHeight}`,
        );
      }
    }

    const textElements = listVisibleElements('body *').filter(
      element =>
        element instanceof HTMLElement &&
        element.firstChild?.nodeType === Node.TEXT_NODE,
    );
    for (const element of textElements) {
      const {left, right} = element.getBoundingClientRect();
      const isOutsideWindow = left < -1 || right > window.innerWidth + 1;
      if (isOutsideWindow && !isInHorizontalScrollView(element)) {
        findings.push(`text "${getName(element)}" overflows the screen`);
      }
    }
    return findings;
  });
}
