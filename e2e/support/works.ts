import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';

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

export async function postWork({ api }: ApiUser): Promise<Schemas['WorkDetail']> {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(createMediaFile('photo.jpg'))]), 'photo.jpg');
  const { data: media } = await api.post('/media', form);
  const { data } = await api.post('/works', { caption: createUniqueWord(), mediaIds: [media.id] });
  return data;
}
