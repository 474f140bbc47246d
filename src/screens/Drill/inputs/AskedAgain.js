import { Announced } from '../../../components/feedback/Announced';
import { Text } from '../../../components/look/Text';
import { useAppSelector } from '../../../redux/app/hooks';

/**
 * Why the last response was not scored, if there was one.
 * @param {{wordsOf: (retries: import('../../../redux/exercises/shapes').Retry[]) => string}} props
 */
export function AskedAgain({ wordsOf }) {
  const retries = useAppSelector(state => state.drill.retries);
  return (
    retries.length > 0 && (
      <Announced key={retries.length} message={wordsOf(retries)}>
        <Text tone="warm" centered>
          {wordsOf(retries)}
        </Text>
      </Announced>
    )
  );
}
