import { appShop } from './learner';

/** What a cut leaves behind, read without the app's code. */

/** Each `remember` adds to `moments` what storage and the shop hold. */
export function recordCuts(storage) {
  const moments = [];
  const remember = () =>
    moments.push({ values: { ...storage.values }, rows: appShop.rows() });
  return { moments, remember };
}

const readFrom = (values, key) => JSON.parse(values[key] ?? 'null');

const generationOf = values => readFrom(values, 'generation')?.generation ?? 0;

const archivedIn = values =>
  Object.keys(values)
    .filter(key => key.startsWith(`archive/${generationOf(values)}/`))
    .sort((a, b) => a.split('/')[2] - b.split('/')[2])
    .map(key => readFrom(values, key).session);

/** Every session since the last reset, once and oldest first. */
export function sessionsIn(values) {
  const { generation, sessions } = readFrom(values, 'practice');
  const { active, unarchived } =
    generation === generationOf(values) ? sessions : { unarchived: [] };
  const all = [
    ...archivedIn(values),
    ...unarchived.map(each => each.session),
    active ?? [],
  ].flat();
  return [...new Map(all.map(session => [session.id, session])).values()];
}

export function contentsOf(values) {
  const generation = generationOf(values);
  const presets = readFrom(values, 'presets');
  const sessions = sessionsIn(values);
  const idsOf = list =>
    list.flatMap(session => session.attempts.map(({ id }) => id)).sort();
  return {
    generation,
    answers: idsOf(sessions),
    archivedAnswers: idsOf(archivedIn(values)),
    hasPassed: sessions.some(session => session.state === 'completed'),
    presets: presets?.generation === generation ? presets.list.length : 0,
    isPremium: readFrom(values, 'entitlement')?.active ?? false,
  };
}
