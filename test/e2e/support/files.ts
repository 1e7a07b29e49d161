import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

export function upload(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

type Upload = ReturnType<typeof upload>;

/** Opens the Import screen's picker. */
export async function openPicker(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  return chooser;
}

export async function chooseFiles(page: Page, ...files: Upload[]) {
  await (await openPicker(page)).setFiles(files);
}

/** The file that a button downloads, ready to be picked again. */
export async function downloadBy(page: Page, button: string): Promise<Upload> {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const download = await started;
  return upload(download.suggestedFilename(), readFileSync(await download.path()));
}
