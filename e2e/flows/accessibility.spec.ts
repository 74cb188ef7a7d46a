import { AxeBuilder } from '@axe-core/playwright';
import { scenes } from '../scenes/index.ts';
import { applyColorScheme } from '../scenes/scene.ts';
import { expect, test } from '../support/fixtures.ts';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(axe) {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

for (const scene of scenes) {
  test(`${scene.name} has no accessibility violation`, async ({ app, page }) => {
    await scene.open(app);

    await applyColorScheme(page, 'light');
    const lightViolations = await listViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS));
    await applyColorScheme(page, 'dark');
    const darkViolations = await listViolations(
      new AxeBuilder({ page }).withRules('color-contrast'),
    );

    expect([...lightViolations, ...darkViolations]).toEqual([]);
  });
}
