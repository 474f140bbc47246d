import { expect, test } from '@playwright/test';
import { createServer } from 'vite';
import { installMicrophone } from './ear.mjs';
import { ROUTES, tour } from './tour.mjs';

for (const route of Object.keys(ROUTES)) {
  test(`under the development server, where React speaks up, ${route} is free of complaints`, async ({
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
    await page.addInitScript(installMicrophone);
    try {
      await tour(page, server.resolvedUrls.local[0], route, name =>
        expect.soft(complaints.splice(0), name).toEqual([]),
      );
    } finally {
      await server.close();
    }
  });
}
