import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { playExample } from '../../redux/examples/examples';
import { useAppDispatch } from '../../redux/app/hooks';
import { ExampleKeys } from '../shared/ExampleKeys';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { namesOf } from '../words/soundNames';
import { useSilenceOnLeaving } from '../shared/useSound';

/** @param {import('../../navigation/routes').ScreenProps<'Word'>} props */
export function WordScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const { title, text, examples } = route.params.word;
  const [shown, setShown] = useState(examples[0]);
  useSilenceOnLeaving();
  return (
    <Screen header={<BackHeader title={title} onBack={navigation.goBack} />}>
      <SoundNotice retry="Tap an example to try again." />
      <MutedNote />
      <Card>
        {text.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Card>
      <Card>
        <Text variant="label">{namesOf(shown).shown}</Text>
        <ExampleKeys example={shown} height={72} />
        {examples.map(example => (
          <Button
            key={example.title}
            title={example.title}
            label={`Play ${example.title}`}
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
