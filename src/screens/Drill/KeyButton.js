import { Button } from '../../components/Button';
import { playWithKey } from '../../redux/drill/listening';
import { useAppDispatch } from '../../redux/hooks';

export function KeyButton() {
  const dispatch = useAppDispatch();
  return (
    <Button
      title="Hear the key"
      icon="key-outline"
      onPress={() => dispatch(playWithKey())}
    />
  );
}
