import { execFileSync } from 'node:child_process';

import { test, type Page } from '@playwright/test';

/** Encodes a test pattern in the format of the extension of `fileName`, and returns its path. */
export function createMediaFile(fileName: `${string}.${'jpg' | 'mp4'}`): string {
  const path = test.info().outputPath(fileName);
  const frameCount = fileName.endsWith('.mp4') ? '25' : '1';
  const input = ['-f', 'lavfi', '-i', 'testsrc=size=320x240'];
  const output = ['-frames:v', frameCount, '-pix_fmt', 'yuvj420p', path];
  execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...input, ...output]);
  return path;
}

export async function addMediaFiles(page: Page, paths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos or video' }).click();
  await (await fileChooser).setFiles(paths);
}

export async function openWorkForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create', exact: true }).last().click();
  await page.getByRole('dialog').getByRole('button', { name: /^Work/ }).click();
}
