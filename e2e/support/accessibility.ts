import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern keyboard focus in the DOM of the browser renderer, which a phone lacks.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Fails if axe finds a serious or critical WCAG AA violation on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
    );
  expect(findings).toEqual([]);
}
