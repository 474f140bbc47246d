import { Text } from './Text';

/**
 * The title of a card or a section.
 * @param {{children: import('react').ReactNode, tone?: import('./theme').Tone}} props
 */
export function Heading(props) {
  return <Text variant="label" role="heading" aria-level={2} {...props} />;
}
