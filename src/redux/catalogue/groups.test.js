import { ITEMS } from './catalogue';
import { familiesOf } from './groups';
import { TRACKS } from './tracks';

test.each(TRACKS)(
  'every %s is in exactly one group, of twelve at most',
  track => {
    const groups = familiesOf(track);
    expect(groups.flatMap(group => group.itemIds).sort()).toEqual(
      ITEMS.filter(item => item.track === track)
        .map(item => item.id)
        .sort(),
    );
    expect(groups.filter(group => group.itemIds.length > 12)).toEqual([]);
    expect(new Set(groups.map(group => group.title)).size).toBe(groups.length);
  },
);
