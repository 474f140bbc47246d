import { createSlice, original } from '@reduxjs/toolkit';
import {
  roundAnswered,
  sessionAbandoned,
  sessionStarted,
} from '../base/events';
import {
  leadEnded,
  soundFailed,
  soundReleased,
  soundStarted,
} from '../sound/soundSlice';
import { newSession, withRound } from '../sessions/session';
import { emptySlots, entering } from './slots';

/** @typedef {import('../exercises/shapes').Target} Target */
/** @typedef {{target: Target, question: import('../exercises/shapes').Question, timbre: import('../sound/timbre').Timbre}} Round */

/**
 * A session, with what was not stored of it.
 * @typedef {object} Run
 * @property {import('./pickers/pickers').Plan} plan
 * @property {import('../sessions/session').Opening} opening
 * @property {import('../sessions/session').Session} session
 * @property {import('../progress/tally').Progress['lessons']} lessonsBefore Their results as it started.
 * @property {number} [hummed] The note that a singer chose in Meet the sounds.
 * @property {Target[]} asked The rounds so far, the current one last.
 * @property {import('../exercises/shapes').Source[]} spent The phrases of the songbook among them.
 */

/**
 * What the Drill screen shows. None of it is stored.
 * @typedef {object} Drill
 * @property {Run | null} run The running one, or the last.
 * @property {Round['question'] | null} question
 * @property {import('../sessions/session').Attempt[] | null} result The question's parts, once answered.
 * @property {unknown} response What the input gave for them, or null for a skip.
 * @property {'marked' | 'unheard' | null} practice How a later response went, which scores nothing. One that is marked is shown.
 * @property {import('../exercises/shapes').Retry[]} retries Why this round's responses so far could not be marked.
 * @property {import('./slots').Slots} slots A line's answers so far.
 * @property {Round | null} next Drawn while the result shows.
 * @property {boolean} isMeeting Meet the sounds shows, and the first question waits.
 * @property {boolean} lingers Something has sounded or stopped since the result, so nothing more happens by itself.
 * @property {boolean} paused
 * @property {boolean} isKeySet The question's lead has been heard out since the last pause.
 * @property {number | null} listeningSince Set while the round is open for an answer.
 * @property {number} listenedMs Time on this round before its last pause.
 */

/** @type {Drill} */
const initialState = {
  run: null,
  question: null,
  result: null,
  response: null,
  practice: null,
  retries: [],
  slots: emptySlots(0),
  next: null,
  isMeeting: false,
  lingers: false,
  paused: false,
  isKeySet: false,
  listeningSince: null,
  listenedMs: 0,
};

/** @param {Drill} drill */
export const isRunning = drill => drill.run?.session.state === 'active';

/** @param {Drill} drill */
export const awaitsAnswer = drill =>
  isRunning(drill) && !drill.isMeeting && !drill.result;

/**
 * Only a prompt that has sounded can be answered, and only once.
 * @param {Drill} drill
 */
export const acceptsAnswer = drill => drill.listeningSince !== null;

/** @param {Drill} drill */
export const hasNextRound = drill => isRunning(drill) && drill.result !== null;

/**
 * Time since the round's first sound, less any pause.
 * @param {Drill} drill
 * @param {number} now
 */
export const listenedMsAt = ({ listenedMs, listeningSince }, now) =>
  listenedMs + Math.max(0, now - (listeningSince ?? now));

/**
 * @param {Drill} drill
 * @param {number} now
 */
function startListening(drill, now) {
  if (awaitsAnswer(drill)) {
    drill.listeningSince ??= now;
  }
}

/**
 * @param {Drill} drill
 * @param {number} now
 */
function stopListening(drill, now) {
  drill.listenedMs = listenedMsAt(drill, now);
  drill.listeningSince = null;
}

/**
 * The question itself has begun to sound, after any lead.
 * @param {Drill} drill
 * @param {number} now
 */
function hearQuestion(drill, now) {
  drill.isKeySet = !drill.isMeeting;
  if (drill.question?.input.opens === 'withSound') {
    startListening(drill, now);
  }
}

/**
 * @param {Run} run
 * @param {Round} round
 * @returns {Drill}
 */
const atRound = (run, { target, question }) => ({
  ...initialState,
  run: {
    ...run,
    asked: [...run.asked, target],
    spent: run.spent.concat(question.source ?? []),
  },
  question,
  slots: emptySlots(question.input.slots ?? question.parts.length),
});

const drillSlice = createSlice({
  name: 'drill',
  initialState,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Round>} event */
    nextRoundDrawn(drill, event) {
      drill.next = event.payload;
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<string>} event */
    partEntered(drill, event) {
      if (acceptsAnswer(drill)) {
        drill.slots = entering(drill.slots, event.payload);
      }
    },
    partUndone(drill) {
      drill.slots = drill.slots.before ?? drill.slots;
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<number>} event */
    slotChosen(drill, event) {
      drill.slots.cursor = event.payload;
    },
    /** @param {import('../sound/soundSlice').TimedEvent} event */
    promptEnded(drill, event) {
      startListening(drill, event.payload.at);
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<import('../exercises/shapes').Retry>} event */
    responseDeclined(drill, event) {
      drill.retries.push(event.payload);
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<unknown>} event */
    roundPractised(drill, event) {
      drill.response = event.payload ?? drill.response;
      drill.practice = event.payload ? 'marked' : 'unheard';
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<{hummed?: number, first?: Round}>} event */
    meetingEnded(drill, event) {
      const { hummed, first } = event.payload;
      const { run } = original(drill) ?? drill;
      return run && first
        ? atRound({ ...run, hummed, asked: [], spent: [] }, first)
        : { ...drill, isMeeting: false };
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<Round>} event */
    roundAdvanced(drill, event) {
      const { run } = original(drill) ?? drill;
      return run ? atRound(run, event.payload) : drill;
    },
    /** @param {import('../sound/soundSlice').TimedEvent} event */
    drillPaused(drill, event) {
      stopListening(drill, event.payload.at);
      drill.paused = awaitsAnswer(drill);
      drill.isKeySet &&= !drill.paused;
      drill.lingers = drill.result !== null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(
        sessionStarted,
        (_drill, { payload: { first, isMeeting, ...run } }) => ({
          ...atRound(
            { ...run, session: newSession(run.opening), asked: [], spent: [] },
            first,
          ),
          isMeeting,
        }),
      )
      .addCase(soundStarted, (drill, { payload }) => {
        drill.paused = false;
        drill.lingers = drill.result !== null;
        if (drill.question?.input.opens === 'afterSound') {
          stopListening(drill, payload.at);
        }
        if (!payload.lead) {
          hearQuestion(drill, payload.at);
        }
      })
      .addCase(leadEnded, (drill, { payload }) =>
        hearQuestion(drill, payload.at),
      )
      .addCase(soundFailed, (drill, { payload }) => {
        stopListening(drill, payload.at);
        drill.paused = false;
        drill.isKeySet = false;
      })
      .addCase(soundReleased, drill => {
        drill.lingers = drill.result !== null;
      })
      .addCase(roundAnswered, (drill, { payload }) => {
        const { run } = original(drill) ?? drill;
        if (run) {
          drill.run = {
            ...run,
            session: withRound(run.session, payload.attempts),
          };
          drill.result = payload.attempts;
          drill.response = payload.response;
          drill.listeningSince = null;
        }
      })
      .addCase(sessionAbandoned, drill => {
        if (drill.run) {
          drill.run.session.state = 'abandoned';
          drill.listeningSince = null;
        }
      });
  },
});

export const {
  partEntered,
  partUndone,
  slotChosen,
  promptEnded,
  responseDeclined,
  roundPractised,
  meetingEnded,
  nextRoundDrawn,
  roundAdvanced,
  drillPaused,
} = drillSlice.actions;
export const drillReducer = drillSlice.reducer;
