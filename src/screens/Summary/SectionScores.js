import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { taskOfPool } from '../../redux/catalogue/areas';
import { scoreOf } from '../../redux/sessions/session';
import { wordsOfTask } from '../words/tasks';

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
            <Text variant="label">{wordsOfTask(taskOfPool(pool)).title}</Text>
            <Text tone="muted">
              {correct} of {answered}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
