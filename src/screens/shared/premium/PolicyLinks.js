import { StyleSheet } from 'react-native';
import { Link } from '../../../components/controls/Link';
import { Row } from '../../../components/layout/Row';

/** @param {{onOpen: (policy: 'terms' | 'privacy') => void}} props */
export function PolicyLinks({ onOpen }) {
  return (
    <Row style={styles.links}>
      <Link title="Terms" onPress={() => onOpen('terms')} />
      <Link title="Privacy" onPress={() => onOpen('privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', marginTop: -8 },
});
