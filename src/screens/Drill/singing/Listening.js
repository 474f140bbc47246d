import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { Icon } from '../../../components/look/Icon';
import { Text } from '../../../components/look/Text';
import { MIN_TARGET } from '../../../components/look/theme';
import { useAppSelector } from '../../../redux/app/hooks';
import { MicrophoneNotice } from '../../shared/MicrophoneNotice';

/** The sign that the app is listening. It is not announced, since a screen reader would be heard. */
export function Listening() {
  const isListening = useAppSelector(state => state.singing.isListening);
  const isSounding = useAppSelector(state => state.sound.sounding !== null);
  const tone = isListening ? 'accent' : 'muted';
  return (
    <Row gap={6} style={styles.sign}>
      {(isListening || isSounding) && (
        <Icon name={isListening ? 'mic' : 'volume-high'} tone={tone} />
      )}
      <Text variant="label" tone={tone}>
        {isListening ? 'Listening' : isSounding ? 'Playing' : ' '}
      </Text>
    </Row>
  );
}

/** Shows while the microphone has failed a drill. */
export function MicrophoneTrouble() {
  const fault = useAppSelector(state => state.singing.fault);
  return (
    fault && (
      <MicrophoneNotice
        fault={fault}
        cost="Nothing was scored for it, and quitting fails nothing."
      />
    )
  );
}

const styles = StyleSheet.create({
  sign: { justifyContent: 'center', minHeight: MIN_TARGET },
});
