import { StyleSheet } from 'react-native';
import { Link } from '../../../components/controls/Link';
import { Row } from '../../../components/layout/Row';

/** @param {{onOpen: (policy: 'terms' | 'privacy' | 'credits') => void}} props */
export function PolicyLinks({ onOpen }) {
  return (
    <Row style={styles.links}>
      <Link title="Terms" onPress={() => onOpen('terms')} />
      <Link title="Privacy" onPress={() => onOpen('privacy')} />
      <Link title="Credits" onPress={() => onOpen('credits')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', marginTop: -8 },
});
