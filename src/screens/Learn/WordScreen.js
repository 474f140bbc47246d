import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { getItem } from '../../redux/catalogue/catalogue';
import { playExample } from '../../redux/examples/examples';
import { useAppDispatch } from '../../redux/app/hooks';
import { ExampleKeys } from '../shared/ExampleKeys';
import { ExampleStaff } from '../shared/ExampleStaff';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { KeysOrStaff, useIsStaffChosen } from '../shared/staff/KeysOrStaff';
import { namesOf } from '../words/soundNames';
import { useSilenceOnLeaving } from '../shared/useSound';
import { useNames } from '../words/names';

/** @param {import('../../navigation/routes').ScreenProps<'Word'>} props */
export function WordScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const names = useNames();
  const { title, text, syllables, examples } = route.params.word;
  const more = syllables?.[names.hasSyllables ? names.minorStart : 'none'];
  const [shown, setShown] = useState(examples[0]);
  const isRhythm = Boolean(getItem(shown.itemId).pattern);
  const isStaffChosen = useIsStaffChosen();
  const name = <Text variant="label">{namesOf(shown).shown}</Text>;
  useSilenceOnLeaving();
  return (
    <Screen header={<BackHeader title={title} onBack={navigation.goBack} />}>
      <SoundNotice retry="Tap an example to try again." />
      <MutedNote />
      <Card>
        {text.map(paragraph => (
          <Text key={paragraph}>{names.text(paragraph)}</Text>
        ))}
        {more && <Text>{more}</Text>}
      </Card>
      <Card>
        {isRhythm ? name : <KeysOrStaff>{name}</KeysOrStaff>}
        {isStaffChosen || isRhythm ? (
          <ExampleStaff example={shown} />
        ) : (
          <ExampleKeys example={shown} height={72} />
        )}
        {examples.map(example => (
          <Button
            key={example.title}
            title={names.text(example.title)}
            label={`Play ${names.text(example.title)}`}
            icon="play"
            tone="accent"
            onPress={() => {
              dispatch(playExample(example));
              setShown(example);
            }}
          />
        ))}
      </Card>
    </Screen>
  );
}
