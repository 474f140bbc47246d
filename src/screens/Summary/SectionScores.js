import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { scoreOf } from '../../redux/sessions/session';
import { titleOfPool } from '../words/tracks';

/**
 * The score of each section of a ready-made set.
 * @param {{run: import('../../redux/drill/drillSlice').Run}} props
 */
export function SectionScores({ run: { plan, asked, session } }) {
  return (
    <Card>
      {plan.pools.map((pool, place) => {
        const attempts = session.attempts.filter(
          ({ round }) => asked[round].pool === pool,
        );
        const { correct, answered } = scoreOf({ attempts });
        return (
          <Row key={place} spread accessible>
            <Text variant="label">{titleOfPool(pool)}</Text>
            <Text tone="muted">
              {correct} of {answered}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
