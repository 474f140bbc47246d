import { expect } from '@playwright/test';
import { EASY_LISTENING, hearAnswers } from './ear.mjs';
import { button, giveAnswers, tapUnhurried, test } from './learner.mjs';
import { seedLifetime, seedStorage } from './storage.mjs';

for (const platform of ['ios', 'android']) {
  test(`check 8, in the ${platform} shapes: only an approved purchase opens Scales, and the store remembers it`, async ({
    page,
    baseURL,
  }) => {
    await seedStorage(page, baseURL, EASY_LISTENING);
    await page.goto(`./?${platform}`);
    await button(page, 'Scales, Premium').click();
    await expect(
      page.getByText('test store that charges nothing'),
    ).toBeVisible();
    for (const [choice, message] of [
      ['Fail', 'The purchase did not go through'],
      ['Cancel', 'Yours for good'],
      ['Leave pending', 'Awaiting approval'],
    ]) {
      await tapUnhurried(page, /^Lifetime/);
      await tapUnhurried(page, choice);
      await expect(page.getByText(message)).toBeVisible();
    }
    await tapUnhurried(page, /^Lifetime/);
    await tapUnhurried(page, 'Approve');
    await tapUnhurried(page, 'Scales, 24 sounds');
    await button(page, 'Start').click();
    await giveAnswers(page, await hearAnswers(page));
    await expect(page.getByRole('alert')).toContainText('Correct');

    await page.reload();
    await button(page, 'Settings').click();
    await button(page, 'Restore purchases').click();
    await expect(page.getByText('Purchases restored')).toBeVisible();
  });
}

test('in the android shapes, a pending purchase outlasts a reload and goes when it is declined', async ({
  page,
}) => {
  await page.goto('./?android');
  for (const name of ['Scales, Premium', /^Yearly/, 'Leave pending']) {
    await tapUnhurried(page, name);
  }
  await page.reload();
  await button(page, 'Settings').click();
  await expect(page.getByText('Awaiting approval')).toBeVisible();
  await page.evaluate(() => window.testStore.declinePending());
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('No purchases found')).toBeVisible();
  await expect(page.getByText('Awaiting approval')).toBeHidden();
});

test('Lifetime beside a pending Yearly comes with a warning, and the approval is confirmed as yearly', async ({
  page,
}) => {
  await page.goto('./');
  for (const name of ['Scales, Premium', /^Yearly/, 'Leave pending']) {
    await tapUnhurried(page, name);
  }
  await expect(page.getByText(/does not withdraw your order/)).toBeInViewport();
  for (const name of [/^Lifetime/, 'Approve', 'Dismiss']) {
    await tapUnhurried(page, name);
  }
  await page.evaluate(() => window.testStore.approvePending());
  await expect(page.getByText(/^Thank you/)).toHaveText(
    /the yearly Premium plan.*cancel the yearly subscription/,
  );
});

const LIFETIME =
  '{"plan":"lifetime","state":"purchased","boughtAt":0,"isFinished":true}';

async function expectFreeThenBuy(page) {
  for (const name of ['Scales, Premium', /^Lifetime/, 'Approve']) {
    await tapUnhurried(page, name);
  }
  await expect(button(page, 'Scales, 24 sounds')).toBeVisible();
}

for (const [damage, text] of Object.entries({
  cut: `[${LIFETIME.slice(0, -9)}`,
  'no list': LIFETIME,
  'a list with a bad row': `[${LIFETIME},null]`,
})) {
  test(`a test store value that is ${damage} grants nothing, and the app opens`, async ({
    page,
  }) => {
    await page.addInitScript(
      value => window.localStorage.setItem('ear-training-test-store', value),
      text,
    );
    await page.goto('./');
    await expectFreeThenBuy(page);
  });
}

test('with localStorage blocked the app opens, and the test store still sells', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new window.DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await page.goto('./');
  await expectFreeThenBuy(page);
});

test('with no connection the Paywall says so at once, and a lapse locks again', async ({
  page,
  context,
}) => {
  await page.goto('./', { waitUntil: 'networkidle' });
  await button(page, 'Chords, Premium').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  await button(page, 'Chords, Premium').click();
  await expect(page.getByText('Store unavailable, try later')).toBeVisible({
    timeout: 2000,
  });
  await tapUnhurried(page, 'Restore purchases');
  await expect(page.getByText('Store unavailable, try later')).toHaveCount(2);
  await context.setOffline(false);
  await tapUnhurried(page, 'Try again');
  await expect(page.getByText('Store unavailable, try later')).toHaveCount(0);
  for (const name of [
    /^Weekly/,
    'Approve',
    'Settings',
    'Manage subscription',
    'Let it lapse',
  ]) {
    await tapUnhurried(page, name);
  }
  // The store is asked a second time, 10 s later.
  await expect(page.getByText(/Your weekly plan has ended/)).toBeVisible({
    timeout: 15_000,
  });
  await button(page, /back$/).click();
  await expect(button(page, 'Chords, Premium')).toBeVisible();
});

test('check 10: "Drill weak spots" holds the three weak sounds', async ({
  page,
  baseURL,
}) => {
  const count = { answered: 5, correct: 2 };
  const tally = {
    recent: '10100',
    modes: { ascending: count },
    confusions: {},
  };
  await seedStorage(page, baseURL, {
    practice: JSON.stringify({
      version: 1,
      generation: 0,
      sessions: { active: null, unarchived: [], nextSequence: 1 },
      progress: {
        lessons: {},
        days: { '2026-12-01': { answered: 15, correct: 6 } },
        items: { 'int-min3': tally, 'int-p4': tally, 'int-maj6': tally },
      },
    }),
  });
  await seedLifetime(page);
  await page.goto('./');
  for (const name of ['Progress', 'Insights', 'Drill weak spots']) {
    await tapUnhurried(page, name);
  }
  await expect(
    page.getByRole('button', { name: /^(Minor|Major|Perfect|Tritone|Octave)/ }),
  ).toHaveText([/Minor third/, /Perfect fourth/, /Major sixth/]);
});
