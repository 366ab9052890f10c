import { findLanguage } from '@haatbaat/domain/languages.js';
import axe from 'axe-core';
import { button, shown } from '../support/app.js';
import { pageFaults } from './pageFaults.js';

const textsIn = (tree) => (typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(textsIn));

/** Text that is missing, cut, split or out of its box, and controls with no name or role. */
export async function layoutFaults({ page, t }) {
  const locale = await findLanguage(t.language).load();
  const refusals = shown(page, t('common.notLoaded')).or(button(page, t('common.goBack')));
  if (await refusals.count()) return ['did not open'];
  return page.evaluate(pageFaults, textsIn(locale.default).join('\n'));
}

/** What axe rates serious or critical. */
export async function axeFaults({ page }) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}
