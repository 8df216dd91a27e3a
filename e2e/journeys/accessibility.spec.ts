import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from '../support/screens/accessibility';
import { captureStableFrame } from '../support/screens/appearance';
import { openScreenState } from '../support/screens/openScreenState';
import { screenStates } from '../support/screens/table';

/** `npm run screenshots` checks every other row of the table. */
const MAIN_STATE_NAMES = ['discover', 'map', 'spot', 'work', 'spot-form', 'community', 'sign-in'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of screenStates.filter(({ name }) => MAIN_STATE_NAMES.includes(name))) {
  test(`${state.name} has no unlabelled control or contrast failure`, async ({ page }) => {
    await openScreenState(page, state);

    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureStableFrame(page);

      expect(await listAccessibilityViolations(page), colorScheme).toEqual([]);
    }
  });
}
