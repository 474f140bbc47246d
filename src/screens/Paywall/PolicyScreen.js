import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Fold } from '../../components/controls/Fold';
import { Heading } from '../../components/look/Heading';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { POLICIES, POLICY_LINKS } from './policies';

/** @param {import('../../navigation/routes').ScreenProps<'Policy'>} props */
export function PolicyScreen({ navigation, route }) {
  /** @type {{title: string, sections: Record<string, string>, licences?: Record<string, string[]>}} */
  const { title, sections, licences = {} } = POLICIES[route.params.policy];
  const link = POLICY_LINKS[route.params.policy];
  return (
    <Screen header={<BackHeader title={title} onBack={navigation.goBack} />}>
      {Object.entries(sections).map(([heading, words]) => (
        <View key={heading} style={styles.section}>
          <Heading>{heading}</Heading>
          <Text tone="muted">{words}</Text>
        </View>
      ))}
      {Object.entries(licences).map(([name, paragraphs]) => (
        <Fold key={name} title={name} icon="document-text-outline">
          {paragraphs.map(paragraph => (
            <Text key={paragraph} variant="caption" tone="muted">
              {paragraph}
            </Text>
          ))}
        </Fold>
      ))}
      {link && (
        <Button title="Read online" onPress={() => Linking.openURL(link)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 4, marginBottom: 6 } });
