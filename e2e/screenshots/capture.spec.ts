import path from 'node:path';
import { languageSchema } from '@venula/domain';
import { scenes } from '../scenes/index.ts';
import { applyColorScheme, COLOR_SCHEMES } from '../scenes/scene.ts';
import { test } from '../support/fixtures.ts';

const PHONE = { name: 'phone', width: 390, height: 844 };
const SMALL_PHONE = { name: 'small', width: 320, height: 568 };
const TABLET = { name: 'tablet', width: 1024, height: 768 };

for (const language of languageSchema.options) {
  test.describe(language, () => {
    test.use({ language });

    for (const scene of scenes) {
      test(`${scene.name} @${language}`, async ({ app, page }) => {
        await scene.open(app);

        for (const { name, ...size } of scene.isMain ? [PHONE, SMALL_PHONE, TABLET] : [PHONE]) {
          await page.setViewportSize(size);
          for (const colorScheme of COLOR_SCHEMES) {
            await applyColorScheme(page, colorScheme);
            const fileName = `${scene.name}.${language}.${name}.${colorScheme}.png`;
            await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
          }
        }
      });
    }
  });
}
