import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { aloud } from '../../../components/look/format';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import { playPrompt } from '../../../redux/drill/listening';
import {
  selectTurn,
  stanceTaken,
} from '../../../redux/drill/singing/singingSlice';
import { singAgain, waitsForTap } from '../../../redux/drill/singing/takes';
import { Staff } from '../../shared/staff/Staff';
import { useNames } from '../../words/names';
import { Prompt } from '../Prompt';
import { AimedLine } from '../singing/AimedLine';
import { Listening, MicrophoneTrouble } from '../singing/Listening';
import { retryWords, taskWords } from '../singing/singWords';
import { AskedAgain } from './AskedAgain';

/** @param {{question: import('./inputs').Question}} props */
function Ask({ question }) {
  const { title, detail } = taskWords(question, useNames());
  const hasFault = useAppSelector(state => state.singing.fault !== null);
  const isPaused = useAppSelector(state => state.drill.paused);
  const sayTask = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(aloud(title)),
  );
  useEffect(() => {
    sayTask();
  }, [question]);

  const { passage, parts, input } = question;
  return (
    <>
      <MicrophoneTrouble />
      <Prompt title={title} detail={detail} isPlain />
      {!hasFault && <AskedAgain wordsOf={retryWords} />}
      {input.isRead && !isPaused && (
        <Card>
          <Staff passage={passage} isToRead />
        </Card>
      )}
      {!isPaused && (
        <AimedLine passage={passage} isSingle={parts.length === 1} />
      )}
    </>
  );
}

/**
 * One row that stays put: the sign that the app is listening, or the button that has it listen.
 * @param {import('./inputs').ControlsProps} props
 */
function Controls({ question, result, isOpen }) {
  const dispatch = useAppDispatch();
  const turn = useAppSelector(selectTurn);
  const hasFault = useAppSelector(state => state.singing.fault !== null);
  const waits = useAppSelector(state => waitsForTap(state.drill));

  if (result && turn !== 'practice') {
    return (
      <>
        <MicrophoneTrouble />
        <Button
          title="Sing it again, for practice"
          icon="mic-outline"
          wary
          onPress={() => dispatch(singAgain())}
        />
      </>
    );
  }
  if (hasFault) {
    return (
      <Button
        title="Try again"
        icon="mic"
        filled
        takesFocus
        onPress={() => dispatch(playPrompt())}
      />
    );
  }
  return isOpen && waits && turn === 'room' ? (
    <Button
      title={question.input.isRead ? 'Ready' : 'Listen again'}
      icon="mic"
      filled
      takesFocus
      onPress={() => dispatch(stanceTaken('ready'))}
    />
  ) : (
    <Listening />
  );
}

/**
 * The learner sings, and the take ends by itself.
 * @type {import('./inputs').Input}
 */
export const voice = { Ask, Controls };
