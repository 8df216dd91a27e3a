import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from '../support/screens/accessibility';
import { captureStableFrame, setAppearance, type Appearance } from '../support/screens/appearance';
import { openScreenState } from '../support/screens/openScreenState';
import { screenStates } from '../support/screens/table';

const OUTPUT_DIRECTORY = 'screenshots';
const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };

const APPEARANCES: Appearance[] = [
  { locale: 'en-IE', viewport: REGULAR, colorScheme: 'dark' },
  { locale: 'en-IE', viewport: REGULAR, colorScheme: 'light' },
  { locale: 'en-IE', viewport: SMALL, colorScheme: 'light' },
  { locale: 'en-IE', viewport: SMALL, colorScheme: 'dark' },
  { locale: 'ja-JP', viewport: SMALL, colorScheme: 'dark' },
  { locale: 'ja-JP', viewport: REGULAR, colorScheme: 'light' },
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// A background refetch may still be inside a route handler when the page closes.
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

for (const state of screenStates) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state);

    for (const appearance of APPEARANCES) {
      const { locale, viewport, colorScheme } = appearance;
      const directory = `${OUTPUT_DIRECTORY}/${locale}-${viewport.width}-${colorScheme}`;
      await setAppearance(page, appearance);
      await mkdir(directory, { recursive: true });
      await writeFile(`${directory}/${state.name}.jpg`, await captureStableFrame(page));

      if (locale === 'en-IE' && viewport === REGULAR) {
        expect.soft(await listAccessibilityViolations(page), colorScheme).toEqual([]);
      }
    }
  });
}
