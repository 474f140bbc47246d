import { Announced } from './Announced';
import { Text } from '../look/Text';

/**
 * Why a field's value was refused, shown beside it.
 * @param {{children: string | null | false}} props
 */
export function Problem({ children }) {
  return children ? (
    <Announced message={children}>
      <Text variant="caption" tone="wrong">
        {children}
      </Text>
    </Announced>
  ) : null;
}
