import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Uploads `jpeg` as `user` and returns its id. Without `visitId` it is a reference image. */
export async function uploadPhoto(
  stack,
  user,
  jpeg,
  { id = randomUUID(), visitId } = {},
) {
  const body = new FormData();
  body.append('id', id);
  if (visitId) {
    body.append('visitId', visitId);
  }
  body.append('file', new Blob([jpeg], { type: 'image/jpeg' }), `${id}.jpg`);
  const response = await fetch(`${stack.apiUrl}/photos`, {
    method: 'POST',
    headers: { Authorization: user.authorization },
    body,
  });
  expect(response.status).toBe(200);
  return id;
}
