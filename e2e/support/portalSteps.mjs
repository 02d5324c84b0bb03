import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getButton } from './visitSteps.mjs';

/** Presses the button `title`, and returns the lines of the file that it downloads. */
export async function downloadLines(page, title = 'Export CSV') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, title).click(),
  ]);
  return (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
}

/** Returns a photo record of a visit document. */
export const createPhotoRecord = fields => ({
  id: randomUUID(),
  ownerId: null,
  ownerKey: null,
  takenAt: new Date().toISOString(),
  lat: 45.5231,
  lng: -122.6765,
  ...fields,
});
