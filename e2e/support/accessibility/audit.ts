import axe from 'axe-core';
import { waitForFrames } from './navigation.ts';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
/** The rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Runs in the page. */
async function findAxeViolations({ options, impacts }) {
  const { violations } = await window.axe.run({
    ...options,
    iframes: false,
    selectors: false,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ impact }) => impacts.includes(impact))
      .map(
        ({ html, any, all, none }) =>
          `${id}: ${[...any, ...all, ...none][0].message}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
  );
}

/** Runs in the page. Links inside a sentence are exempt from minTargetSize, as in WCAG 2.5.5. */
function findControlViolations(minTargetSize) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
  const selector = [
    'a[href], button, input, select, textarea, summary',
    ...roles.map((role) => `[role="${role}"]`),
  ].join();
  const isInSentence = (element) =>
    getComputedStyle(element).display === 'inline' &&
    element.parentElement.innerText.trim() !== element.innerText.trim();

  window.axe.setup();
  const violations = [...document.querySelectorAll(selector)]
    .filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"]'),
    )
    .flatMap((element) => {
      const name = window.axe.commons.text.accessibleText(element);
      const role = element.role ?? element.localName;
      const { width, height } = element.getBoundingClientRect();
      // An icon font's glyphs are private-use characters, which no screen reader can say.
      if (!/[^\s\p{Private_Use}]/u.test(name))
        return `unlabelled ${role} in "${element.parentElement.innerText.slice(0, 60)}"`;
      if (Math.round(Math.min(width, height)) >= minTargetSize || isInSentence(element)) return [];
      return `target size: ${role} "${name.slice(0, 60)}" is ${Math.round(width)}x${Math.round(height)}`;
    });
  window.axe.teardown();
  return violations;
}

/** Lists the current screen's serious axe violations in both themes, unlabelled controls and undersized targets. */
export async function auditScreen(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const runAxe = (options) => page.evaluate(findAxeViolations, { options, impacts: FAILING_IMPACTS });
  const violations = [...(await runAxe({})), ...(await page.evaluate(findControlViolations, MIN_TARGET_SIZE))];
  // The theme is left switched, which halves the number of switches.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitForFrames(page);
  return [...violations, ...(await runAxe({ runOnly: COLOR_RULES }))];
}
