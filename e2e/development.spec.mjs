import { expect, test } from '@playwright/test';
import { createServer } from 'vite';
import { tour } from './tour.mjs';

test('under `npm run web`, where React speaks up, no screen logs a complaint', async ({
  page,
}) => {
  const server = await createServer({ logLevel: 'error' });
  await server.listen();
  const complaints = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      complaints.push(message.text());
    }
  });
  try {
    await tour(page, server.resolvedUrls.local[0], name =>
      expect.soft(complaints.splice(0), name).toEqual([]),
    );
  } finally {
    await server.close();
  }
});
