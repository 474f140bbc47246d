import { Icon } from '../look/Icon';
import { Moment } from './Moment';
import { Row } from '../layout/Row';

const PLACES = [0, 1, 2];

/**
 * Three stars, of which those earned are filled.
 * @param {{count: number, size: number, justEarned?: boolean}} props
 */
export function Stars({ count, size, justEarned }) {
  return (
    <Row
      gap={size / 12}
      accessible
      role="img"
      aria-label={`${count} of 3 stars`}
    >
      {PLACES.map(place => {
        if (place >= count) {
          return (
            <Icon key={place} name="star-outline" size={size} tone="muted" />
          );
        }
        const star = <Icon key={place} name="star" size={size} tone="warm" />;
        return justEarned ? (
          <Moment key={place} beat={place}>
            {star}
          </Moment>
        ) : (
          star
        );
      })}
    </Row>
  );
}
