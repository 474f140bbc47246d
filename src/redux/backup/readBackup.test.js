import { Buffer } from 'buffer';
import fc from 'fast-check';
import { edited, openPhone } from '../../../testing/barePhone';
import { disk } from '../../../testing/fakeFiles';
import { FROZEN } from '../../../testing/frozenBackup';
import { history } from '../../../testing/history';
import { BackupProblem } from './problem';
import { inspectBackup, readBackup } from './readBackup';

function fileOf(contents) {
  const bytes = Buffer.from(contents);
  return {
    size: bytes.length,
    read: async (start, end) => bytes.toString('latin1', start, end),
  };
}

async function read(contents) {
  const sessions = [];
  const state = await readBackup(
    fileOf(contents),
    () => {},
    some => sessions.push(...some),
  );
  return { ...state, sessions };
}

const refusalOf = contents =>
  read(contents).then(
    () => 'none',
    error => error.reason,
  );

const utf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le');

test('a file of several chunks reads the same however it was carried', async () => {
  const text = await (await openPhone(history(1000))).save();
  expect(text).toMatch(/^[ -~\n]{40000,}$/);
  const expected = JSON.stringify(await read(text));
  for (const carried of [
    `\uFEFF${text}`,
    text.replace(/\n/g, '\r\n'),
    text.replace(/\n/g, '\r'),
    `\n \n${text.replace(/\n/g, ' \n\t\n')}`,
    text.trim(),
    utf16(text.replace(/\n/g, '\r\n')),
    utf16(text).swap16(),
  ]) {
    expect(JSON.stringify(await read(carried))).toBe(expected);
  }
});

test('a name that an editor wrote out in UTF-8 keeps its letters', async () => {
  const { presets } = await read(edited(FROZEN, line => line));
  expect(presets[0].name).toBe('Café 🎷');
});

test('the order of the fields makes no difference', async () => {
  const reversed = edited(FROZEN, line =>
    Object.fromEntries(Object.entries(line).reverse()),
  );
  expect(await read(reversed)).toEqual(await read(FROZEN));
});

test('a file cut anywhere is called cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: FROZEN.trim().length - 1 }),
      async length => {
        expect(await refusalOf(FROZEN.slice(0, length))).toBe('cut');
      },
    ),
  ));

test('the tail of a longer file that it was saved over is passed by', async () => {
  const longer = await (await openPhone(history(2000))).save();
  const expected = await read(FROZEN);
  for (const tail of [
    ...[2, 5, 13, 500].map(length => longer.slice(-length)),
    longer.slice(FROZEN.length),
    Buffer.alloc(3_000_000, 0xff),
  ]) {
    expect(
      await read(Buffer.concat([FROZEN, tail].map(each => Buffer.from(each)))),
    ).toEqual(expected);
  }
});

test.each([
  ['straight after it', FROZEN + FROZEN],
  ['on its last line', FROZEN.trim() + FROZEN],
  ['with a byte-order mark', `${FROZEN}\r\n\uFEFF${FROZEN}`],
  ['after an old tail', `${FROZEN}3}\n${FROZEN}`],
])('a second backup %s is named', async (_name, text) => {
  expect(await refusalOf(text)).toBe('twoBackups');
});

const LONG_ID = 'x'.repeat(300_000);

test.each([
  ['session', line => line.id && { ...line, id: LONG_ID }],
  ['lesson', line => line.id && { ...line, lessonId: LONG_ID }],
  [
    'sound',
    line =>
      line.id && {
        ...line,
        words: line.words.map(word => (word === 'int-min2' ? LONG_ID : word)),
      },
  ],
  [
    'preset',
    line =>
      line.presets && {
        ...line,
        presets: [{ ...line.presets[0], id: LONG_ID }],
      },
  ],
])('a 300,000-character id of a %s is damage', async (_name, edit) => {
  expect(await refusalOf(edited(FROZEN, edit))).toBe('damaged');
});

const lines = FROZEN.trim().split('\n');

test.each([
  ['a missing line', lines.filter((_, place) => place !== 4).join('\n')],
  ['a broken line', FROZEN.replace('"words":', '"words"')],
  ['a note above it', `My backup\n${FROZEN}`],
  ['a count in quotes', FROZEN.replace(':13}\n', ':"13"}')],
  ['a running session', FROZEN.replace('"abandoned"', '"active"')],
  [
    'a day that does not exist',
    FROZEN.replace(',"2027-01-03",', ',"2027-02-30",'),
  ],
  ...['__proto__', 'constructor', 'toString'].flatMap(word => [
    [
      `${word} as a sound`,
      FROZEN.replace('["name","int-min2"', `["name","${word}"`),
    ],
    [
      `${word} as a lesson`,
      FROZEN.replace('"lessonId":"lesson-01"', `"lessonId":"${word}"`),
    ],
    [`${word} as an index`, FROZEN.replace('[[0,0,', `[["${word}",0,`)],
  ]),
])('%s is damage', async (_name, text) => {
  expect(await refusalOf(text)).toBe('damaged');
});

test('one endless line is refused before it is all read', async () => {
  const phone = await openPhone();
  const endless = `${lines[0]}\n${'['.repeat(5_000_000)}\n{"end":0}`;
  await expect(phone.restore(endless)).rejects.toMatchObject({
    reason: 'damaged',
  });
  expect(disk.bytesRead).toBeLessThan(2_200_000);
});

const MANY_IDS = Array.from({ length: 2600 }, (_, n) =>
  `${n}`.padEnd(200, 'x'),
);

test.each([
  [
    'session',
    line => line.id && { ...line, answers: Array(3000).fill(line.answers[0]) },
  ],
  [
    'preset',
    line =>
      line.presets && {
        ...line,
        presets: [{ ...line.presets[0], itemIds: MANY_IDS }],
      },
  ],
  [
    'progress',
    line =>
      line.progress && {
        ...line,
        progress: {
          ...line.progress,
          lessons: Object.fromEntries(
            MANY_IDS.map(id => [id, line.progress.lessons['lesson-01']]),
          ),
        },
      },
  ],
])('no %s is stored past 500 KB', async (_name, edit) => {
  const phone = await openPhone();
  const before = { ...phone.storage.values };
  await expect(phone.restore(edited(FROZEN, edit))).rejects.toMatchObject({
    reason: 'damaged',
  });
  expect(phone.storage.values).toEqual(before);
  expect(phone.storage.longestWritten).toBeLessThan(500_000);
});

const TOKENS = FROZEN.match(/"(?:[^"\\]|\\.)*"|[\d.]+|[^]/g);
const VALUES = TOKENS.flatMap((token, place) =>
  /^["\d]/.test(token) ? place : [],
);
const ODD = [
  '"__proto__"',
  '"prototype"',
  '"length"',
  '"end"',
  '""',
  '"later"',
  '-1',
  '0',
  '7',
  '0.5',
  '1e99',
  '9007199254740991',
  'null',
  'true',
  '[]',
  '{}',
  '{"__proto__":{"x":1}}',
];

const withOtherValues = fc
  .array(fc.tuple(fc.constantFrom(...VALUES), fc.constantFrom(...ODD)), {
    minLength: 1,
    maxLength: 2,
  })
  .map(changes =>
    Object.assign([...TOKENS], Object.fromEntries(changes)).join(''),
  );

const withOtherBytes = fc
  .tuple(fc.nat(FROZEN.length), fc.nat(40), fc.uint8Array({ maxLength: 4 }))
  .map(([start, length, bytes]) =>
    Buffer.concat([
      Buffer.from(FROZEN.slice(0, start)),
      bytes,
      Buffer.from(FROZEN.slice(start + length)),
    ]),
  );

test('a fuzzed file is refused with a cause, or merges into storage that opens whole', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(
        fc.oneof(
          { arbitrary: withOtherValues, weight: 3 },
          { arbitrary: withOtherBytes, weight: 1 },
        ),
      ),
      async contents => {
        const problem = await inspectBackup(fileOf(contents), () => {}).then(
          () => null,
          error => error,
        );
        outcomes.add(problem?.reason ?? 'merged');
        if (problem) {
          expect(problem).toBeInstanceOf(BackupProblem);
          return;
        }
        const phone = await openPhone();
        await phone.restore(contents);
        const reopened = await openPhone(phone.storage.values);
        expect(reopened.getState().storage.repairs).toBeNull();
        expect(reopened.getState().entitlement.active).toBe(false);
        await read(await reopened.save());
      },
    ),
    { numRuns: 300 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['merged', 'damaged']));
  expect(Object.keys(Object.prototype)).toEqual([]);
});
