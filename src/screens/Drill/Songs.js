import { Icon } from '../../components/look/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { tunesOf } from '../../redux/catalogue/tunes';
import { TuneButton } from '../shared/TuneButton';
import { hookText, songFor } from '../words/songs';
import { useNames } from '../words/names';

/**
 * A sound's tune to play, and its song if that is another.
 * @param {object} props
 * @param {import('../../redux/catalogue/catalogue').Item} props.item
 * @param {import('../../redux/exercises/shapes').Question} props.question
 */
export function Songs({ item, question }) {
  const { mode, rootMidi } = question;
  const { song: tune, contrast } = songFor(tunesOf(item.id), mode);
  const names = useNames();
  const hook = hookText(item, mode);
  return (
    <>
      {tune && <TuneButton tune={tune} rootMidi={rootMidi} note={contrast} />}
      {hook && !(tune && hook.startsWith(tune.title)) && (
        <Row gap={6}>
          <Icon name="musical-notes" size={15} tone="muted" />
          <Text variant="caption" tone="muted">
            {names.text(hook)}
          </Text>
        </Row>
      )}
    </>
  );
}
