import axe from 'axe-core';

const TARGET_SELECTOR =
  'a, button, select, input, textarea, [role=radio], [role=switch], [role=slider]';

/** axe's violations, and touch targets under 48 px, on the page as it stands. */
export async function listAccessibilityProblems(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async selector => {
    const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const { violations } = await window.axe.run(scope, { resultTypes: ['violations'] });
    const smallTargets = [...scope.querySelectorAll(selector)].filter(element => {
      const { width, height } = (element.closest('label') ?? element).getBoundingClientRect();
      return element.checkVisibility() && Math.min(width, height) < 47.9;
    });
    return [
      ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      ...smallTargets.map(element => `small target: ${element.outerHTML}`),
    ];
  }, TARGET_SELECTOR);
}
