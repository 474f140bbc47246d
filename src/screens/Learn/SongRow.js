import { memo } from 'react';
import { ListRow } from './ListRow';

/** @param {{song: import('../../redux/catalogue/songbook').Song, isFound?: boolean, onOpen: (songId: string) => void}} props */
function Row({ song: { id, title, by }, isFound, onOpen }) {
  return (
    <ListRow
      label={`${title}, real tune`}
      title={title}
      caption={isFound ? `Real tune · ${by}` : by}
      onPress={() => onOpen(id)}
    />
  );
}

export const SongRow = memo(Row);
