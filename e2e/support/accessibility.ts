import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {sizes} from '../../app/styles/tokens';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern keyboard focus in the DOM of the browser renderer, which a phone lacks.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

interface Finding {
  problem: string;
  html: string;
}

async function findAxeViolations(page: Page): Promise<Finding[]> {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => ({
        problem: `${id}: ${failureSummary}`,
        html,
      })),
    );
}

function locateControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map(role => page.getByRole(role, {name})).reduce(
    (union, locator) => union.or(locator),
  );
}

function findSmallControls(page: Page): Promise<Finding[]> {
  return locateControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map(({offsetWidth, offsetHeight, outerHTML}) => ({
          problem: `target of ${offsetWidth} x ${offsetHeight} is under ${minSize} pt`,
          html: outerHTML,
        })),
    sizes.touchTarget,
  );
}

function findUnnamedControls(page: Page): Promise<Finding[]> {
  // An icon font's glyph is neither a letter nor a digit.
  return locateControls(page, /^[^\p{L}\p{N}]*$/u).evaluateAll(controls =>
    controls.map(({outerHTML}) => ({
      problem: 'control has no accessible name',
      html: outerHTML,
    })),
  );
}

export async function findAccessibilityProblems(
  page: Page,
): Promise<Finding[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallControls(page)),
    ...(await findUnnamedControls(page)),
  ];
}

/**
 * Fails on a serious or critical WCAG AA violation, on a control under 44 x 44
 * points and on a control without a name.
 */
export async function expectAccessible(page: Page): Promise<void> {
  expect(await findAccessibilityProblems(page)).toEqual([]);
}
