import { StyleSheet } from 'react-native';
import { Announced } from '../../../components/feedback/Announced';
import { Row } from '../../../components/layout/Row';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Icon } from '../../../components/look/Icon';
import { Text } from '../../../components/look/Text';
import { aloud } from '../../../components/look/format';
import { getItem } from '../../../redux/catalogue/catalogue';
import { useNames } from '../../words/names';
import { fullNameOf, phraseOf } from '../../words/soundNames';

/**
 * What was played, first and in plain ink, and under it in red what was said in its place.
 * @param {object} props
 * @param {import('../../../redux/sessions/session').Attempt[]} props.result
 * @param {import('./views').Words} props.words
 * @param {import('../../../redux/music/keys').Quality} [props.quality]
 */
export function Verdict({ result, words, quality }) {
  const isShort = useIsShort();
  const names = useNames();
  const [{ itemId, answerId }] = result;
  const isRight = words.isRight ?? result.every(attempt => attempt.correct);
  const named = isRight
    ? `Correct: ${fullNameOf(getItem(itemId), names, quality)}`
    : `It was ${phraseOf(getItem(itemId), names, quality)}`;
  const { verdict = named, title, notes, difference } = words;
  const said =
    !isRight && !words.verdict && answerId
      ? `You said ${phraseOf(getItem(answerId), names, quality)}`
      : '';
  const message = [
    verdict,
    said,
    notes ? `${title}: ${notes}` : title,
    difference,
  ]
    .filter(Boolean)
    .join('. ');
  return (
    <Announced message={aloud(message)}>
      <Row gap={6}>
        {isRight && <Icon name="checkmark-circle" size={22} tone="right" />}
        <Text variant="title" style={isShort && styles.short}>
          {verdict}
        </Text>
      </Row>
      {said !== '' && (
        <Row gap={2}>
          <Icon name="close" size={16} tone="wrong" />
          <Text variant="captionBold" tone="wrong">
            {said}
          </Text>
        </Row>
      )}
    </Announced>
  );
}

const styles = StyleSheet.create({ short: { fontSize: 18, lineHeight: 24 } });
