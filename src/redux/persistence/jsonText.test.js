import { createNextState } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { jsonTextOf } from './jsonText';

const name = fc.constantFrom(
  'a',
  'b',
  '7',
  '"',
  'é\n',
  'toString',
  '__proto__',
);
const { data, record } = fc.letrec(tie => ({
  data: fc.oneof(
    { maxDepth: 3 },
    fc.jsonValue({ maxDepth: 1 }),
    fc.constant(undefined),
    tie('record'),
  ),
  record: fc.dictionary(name, tie('data'), { noNullPrototype: true }),
}));

/** A copy with one field set or removed, which shares all else. */
function edited(value, { path: [first, ...rest], to, isRemoved }) {
  const isRecord = value && typeof value === 'object' && !Array.isArray(value);
  const fields = new Map(isRecord ? Object.entries(value) : []);
  if (rest.length > 0) {
    fields.set(first, edited(fields.get(first), { path: rest, to, isRemoved }));
  } else if (isRemoved) {
    fields.delete(first);
  } else {
    fields.set(first, to);
  }
  return Object.fromEntries(fields);
}

const edit = fc.record({
  path: fc.array(name, { minLength: 1, maxLength: 3 }),
  to: data,
  isRemoved: fc.boolean(),
});

test('after any run of changes, the text is what JSON.stringify gives', () =>
  fc.assert(
    fc.property(record, fc.array(edit, { size: 'medium' }), (first, edits) => {
      let json = { value: first };
      for (const change of edits) {
        json = jsonTextOf(edited(json.value, change), json);
        expect(json.text).toBe(JSON.stringify(json.value));
      }
    }),
  ));

test('a change encodes none of the fields beside it again', () => {
  const encoded = [];
  const month = label => ({ toJSON: () => encoded.push(label) && label });
  const first = { calendar: { may: month('may'), june: month('june') } };
  const withDays = (value, days) =>
    createNextState(value, draft => {
      draft.calendar.july = days;
    });

  const second = jsonTextOf(withDays(first, [1]), { value: first });
  const third = jsonTextOf(withDays(second.value, [1, 2]), second);
  expect(third.text).toBe(
    '{"calendar":{"may":"may","june":"june","july":[1,2]}}',
  );
  expect(encoded).toEqual(['may', 'june']);
});
