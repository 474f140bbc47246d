import { readFileSync } from 'fs';

/** What 0.3.0 saved in a browser from the storage of `fixtures/version-3.json`. */
export const FROZEN = readFileSync(
  'src/redux/backup/fixtures/version-1.txt',
  'utf8',
);
