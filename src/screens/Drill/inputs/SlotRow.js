import { EvenGrid } from '../../../components/layout/EvenGrid';
import { Text } from '../../../components/look/Text';
import { capitalised } from '../../../components/look/format';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { getItem } from '../../../redux/catalogue/catalogue';
import { useAppSelector } from '../../../redux/app/hooks';
import { useNames } from '../../words/names';
import { GivenSlot, Slot } from './Slot';
import { nounOf } from './askWords';

/** Targets of 48 dp, edge to edge, across the smallest phone. */
const MOST_IN_A_ROW = 6;

/**
 * A slot for each part of a line, after any chord that is given.
 * @param {{question: import('../../../redux/exercises/shapes').Question}} props
 */
export function SlotRow({ question }) {
  const names = useNames();
  const isLargeText = useIsLargeText();
  const { answerIds } = useAppSelector(state => state.drill.slots);
  const {
    passage: { events },
    parts,
  } = question;
  const noun = capitalised(nounOf(question));
  const given = events.slice(0, parts[0].event);
  const count = given.length + parts.length;
  const rows = Math.ceil(count / MOST_IN_A_ROW);

  return (
    <EvenGrid columns={Math.ceil(count / rows)} gap={0}>
      {given.map(names.label).map((label, event) => (
        <GivenSlot key={label} name={`${noun} ${event + 1}`} label={label} />
      ))}
      {answerIds.map((answerId, place) => {
        const item = answerId ? getItem(answerId) : undefined;
        const solfege = item && names.solfege(item, question.lead?.key.quality);
        return (
          <Slot
            key={place}
            place={place}
            name={`${noun} ${given.length + place + 1}`}
            holds={item?.spoken}
          >
            {tone => (
              <>
                <Text variant="label" tone={tone}>
                  {item && names.abbrev(item)}
                </Text>
                {solfege && !isLargeText && (
                  <Text
                    variant="caption"
                    tone={tone === 'ink' ? tone : 'muted'}
                  >
                    {solfege}
                  </Text>
                )}
              </>
            )}
          </Slot>
        );
      })}
    </EvenGrid>
  );
}
