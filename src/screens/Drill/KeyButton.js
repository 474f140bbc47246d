import { Button } from '../../components/controls/Button';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { playWithKey } from '../../redux/drill/listening';
import { useAppDispatch } from '../../redux/app/hooks';

/** @param {{sharesRow?: boolean}} props */
export function KeyButton({ sharesRow }) {
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  return (
    <Button
      title={sharesRow && isLargeText ? 'Key' : 'Hear the key'}
      label="Hear the key"
      icon="key-outline"
      onPress={() => dispatch(playWithKey())}
    />
  );
}
