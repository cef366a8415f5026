import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { PHONES, test } from './AppDriver';
import { SCREEN_STATES, SIMULATED_ERROR_PATTERN } from './screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The narrowest phone, at a height where the panel has all its rows. */
const NARROW_PHONE = { ...PHONES.small, height: 780 };

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Steppers are at least 52 × 48, and every other target 44 × 44. */
function listSmallTargets(page) {
  return page
    .locator('button, input, [role=tab], [role=switch], [role=radio]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const [minWidth, minHeight] = /^(In|De)crease /.test(element.ariaLabel)
            ? [52, 48]
            : [44, 44];
          return element.offsetWidth < minWidth || element.offsetHeight < minHeight;
        })
        .map((element) => element.ariaLabel),
    );
}

function listClippedTexts(page) {
  return page
    .locator('div[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight + 2 ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map((element) => element.textContent),
    );
}

test.use({ expectedLogPattern: SIMULATED_ERROR_PATTERN });

for (const { name, theme, openState } of SCREEN_STATES) {
  test(`${name} in ${theme} is accessible`, async ({ app, page }) => {
    await openState(app, NARROW_PHONE);
    expect({
      axeViolations: await listAxeViolations(page),
      smallTargets: await listSmallTargets(page),
      clippedTexts: await listClippedTexts(page),
    }).toEqual({ axeViolations: [], smallTargets: [], clippedTexts: [] });
  });
}
