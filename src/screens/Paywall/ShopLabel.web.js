import { Text } from '../../components/look/Text';

export const ShopLabel = () => (
  <Text variant="captionBold" tone="warm" centered>
    This is a test store that charges nothing.
  </Text>
);
