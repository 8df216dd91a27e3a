import { expect, type Page } from '@playwright/test';

export interface Appearance {
  colorScheme: 'dark' | 'light';
  viewport: { width: number; height: number };
  locale: string;
}

/** Changes the device's theme, size and language under the running app, which follows all three. */
export async function setAppearance(page: Page, appearance: Appearance): Promise<void> {
  await page.emulateMedia({ colorScheme: appearance.colorScheme });
  await page.setViewportSize(appearance.viewport);
  await page.evaluate((locale) => {
    if (navigator.languages[0] === locale) return;
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
    // The language decides between the Japanese and the Chinese form of a character.
    document.documentElement.lang = locale;
    window.dispatchEvent(new Event('languagechange'));
  }, appearance.locale);
}

/** Returns a screenshot once the images have loaded and two consecutive frames are identical. */
export async function captureStableFrame(page: Page): Promise<Buffer> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      // The browser defers an image that is out of view.
      const { top, right, bottom, left } = image.getBoundingClientRect();
      return (
        image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth
      );
    }),
  );
  const captureFrame = () => page.screenshot({ type: 'jpeg', quality: 90, animations: 'disabled' });
  let frame = await captureFrame();
  await expect
    .poll(
      async () => {
        const previousFrame = frame;
        frame = await captureFrame();
        return frame.equals(previousFrame);
      },
      { intervals: [0] },
    )
    .toBe(true);
  return frame;
}
