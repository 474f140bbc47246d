import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Text } from '../../components/look/Text';
import { themedStyles } from '../../components/look/theme';
import { useAppDispatch } from '../../redux/app/hooks';
import { getItem } from '../../redux/catalogue/catalogue';
import { playExample } from '../../redux/examples/examples';
import { PlayButton } from '../shared/PlayButton';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { useNames } from '../words/names';
import { tellApart } from './tellingApart';

/** @param {{pair: import('../../redux/drill/missed').Pair}} props */
export function PairCard({ pair }) {
  const dispatch = useAppDispatch();
  const { cost, isWhole, pool, mode } = pair;
  return (
    <Card style={useStyles().card}>
      <Heading>
        {isWhole
          ? 'How to tell them apart'
          : `One pair cost you ${cost} answers`}
      </Heading>
      <Text tone="muted">{tellApart(pair, useNames())}</Text>
      <ButtonRow>
        {pool.itemIds.map(getItem).map(({ id, name, spoken }) => (
          <PlayButton
            key={id}
            title={name}
            label={`Play ${spoken}`}
            tag={id}
            wary
            onPress={() => dispatch(playExample({ itemId: id, mode, pool }))}
          />
        ))}
      </ButtonRow>
      <MutedNote />
      <SoundNotice retry="Tap a sound to try again." />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { gap: 8, borderColor: colors.accent },
}));
