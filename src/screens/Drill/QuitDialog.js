import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Dialog } from '../../components/layout/Dialog';
import { Text } from '../../components/look/Text';
import { plural } from '../../components/look/format';

/**
 * @param {object} props
 * @param {import('../../redux/sessions/session').Session} props.session
 * @param {() => void} props.onQuit
 * @param {() => void} props.onStay
 */
export function QuitDialog({ session, onQuit, onStay }) {
  const answered = (session.attempts.at(-1)?.round ?? -1) + 1;
  return (
    <Dialog title="Quit this drill?" onDismiss={onStay}>
      <Text tone="muted">
        {answered > 0
          ? `You keep the ${plural(answered, 'round')} you have answered.`
          : 'You have not answered a round yet.'}
        {session.kind === 'lesson' && ' Only a finished lesson can be passed.'}
      </Text>
      <ButtonRow>
        <Button title="Quit" tone="wrong" onPress={onQuit} />
        <Button title="Keep going" filled onPress={onStay} />
      </ButtonRow>
    </Dialog>
  );
}
