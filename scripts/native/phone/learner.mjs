/** Uses one run of the app as a learner does: by what is shown and what is heard. */
import assert from 'node:assert/strict';
import { midiOf } from '../../../testing/acoustics.mjs';
import { identify, keyLengthIn } from '../../../testing/identify.mjs';
import { readPaths } from '../../../testing/readPaths.mjs';
import { readJson } from '../project.mjs';
import { descendants } from './fabric.mjs';

const ITEMS = readJson('src/redux/catalogue/items.json');
const PRESS_MS = 80;
/** Longer than the app waits for the second half of a double tap. */
const UNHURRIED_MS = 700;
const PLACE = { pageX: 100, pageY: 100, locationX: 10, locationY: 10 };
/** Most of a sixteenth, so that taps timed by their arrival would be wrong. */
const BUSY_MS = 180;

/** It is too short to be a note. */
const isClick = ({ samples }) => samples.length < 2000;

/** A stack shows only its top screen. */
const shownChildren = ({ type, children }) =>
  (type === 'RNSScreenStack' ? children.slice(-1) : children).filter(
    child => child.props.display !== 'none',
  );

const textOf = node =>
  descendants([node])
    .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
    .join('');

const matches = (text, wanted) =>
  typeof wanted === 'string' ? text === wanted : wanted.test(text);

/** @param visited A set that gathers the route of each screen seen. */
export function createLearner(app, visited) {
  const { fabric, timers, speaker } = app;

  function shown() {
    const nodes = descendants(fabric.roots(), shownChildren);
    const dialog = nodes.findLast(node => node.type === 'RCTModalHostView');
    return dialog ? descendants([dialog]) : nodes;
  }

  const texts = () =>
    shown()
      .filter(node => node.type === 'RCTText')
      .map(textOf);

  /** React Navigation gives a screen its route's key: the name, a dash and an id. */
  const route = () =>
    descendants(fabric.roots(), shownChildren)
      .findLast(node => node.type === 'RNSScreen')
      ?.props.screenId.split('-')[0];

  const expectShown = (found, what) =>
    assert.ok(found, `No ${what} among: ${texts().join(' | ')}`);

  function control(name) {
    const node = shown().findLast(
      ({ props }) =>
        props.accessibilityLabel && matches(props.accessibilityLabel, name),
    );
    expectShown(node, `control "${name}"`);
    return node;
  }

  async function wait(ms = UNHURRIED_MS) {
    await timers.advance(ms);
    visited.add(route());
  }

  const fingers = new Map();

  /** Lands or lifts a finger, which did so at `timestamp`. */
  function moveFinger(type, node, identifier, timestamp = timers.uptime()) {
    const touch = { ...PLACE, identifier, target: node.tag, timestamp };
    if (type === 'topTouchStart') {
      fingers.set(identifier, touch);
    } else {
      fingers.delete(identifier);
    }
    const touches = [...fingers.values()];
    fabric.send(node, type, { ...touch, touches, changedTouches: [touch] });
  }

  async function press(node) {
    moveFinger('topTouchStart', node, 0);
    await timers.advance(PRESS_MS);
    speaker.length = 0;
    moveFinger('topTouchEnd', node, 0);
    await wait();
  }

  /** The events on a staff of one line, read from its paths alone. */
  function readsEvents() {
    const paths = descendants([control(/^Staff[,:]/)]).filter(
      node => node.type === 'RNSVGPath',
    );
    return readPaths([
      paths.map(({ props }) => ({
        d: props.d,
        strokeWidth: props.stroke && props.strokeWidth,
      })),
    ]).events;
  }

  /** The pitches of each step that has played since the last tap, from its samples alone. */
  function hearsPitches() {
    const onsets = [...new Set(speaker.map(note => note.when))];
    const steps = onsets.map(onset =>
      speaker
        .filter(note => note.when === onset)
        .map(note => midiOf(note.samples, note.sampleRate)),
    );
    assert.ok(steps.length > 0, `Nothing sounded on ${route()}`);
    return steps;
  }

  return {
    app,
    wait,
    texts,
    hearsPitches,

    /** Taps controls in turn, by their accessible names. */
    async tap(...names) {
      for (const name of names) {
        await press(control(name));
      }
    },

    /** Two fingers take turns at these ms, each landing before the other lifts. One's touches reach the app late. */
    async drum(name, times) {
      const origin = timers.uptime() - times[0];
      for (const [i, ms] of times.entries()) {
        const finger = i % 2;
        const landedAt = Math.round(origin + ms);
        await timers.advance(landedAt + finger * BUSY_MS - timers.uptime());
        moveFinger('topTouchStart', control(name), finger, landedAt);
        if (i > 0) {
          moveFinger('topTouchEnd', control(name), 1 - finger);
        }
      }
      await timers.advance(PRESS_MS);
      moveFinger('topTouchEnd', control(name), (times.length - 1) % 2);
    },

    async type(label, text) {
      fabric.send(control(label), 'topChange', { text, eventCount: 1 });
      await wait();
    },

    /** By Android's back button, or by a swipe on iOS, which the app hears of afterwards. */
    async goBack() {
      if (app.phone.platform === 'android') {
        app.emit('hardwareBackPress');
      } else {
        const screen = shown().findLast(node => node.type === 'RNSScreen');
        fabric.send(screen, 'topDismissed', { dismissCount: 1 });
      }
      await wait();
    },

    async leaveAndReturn() {
      for (const state of ['background', 'active']) {
        app.setState(state);
        await wait();
      }
    },

    isOn: name => expectShown(route() === name, `${name} screen`),

    sees: wanted =>
      expectShown(
        texts().some(text => matches(text, wanted)),
        `text "${wanted}"`,
      ),

    seesLabel: control,

    seesView: type =>
      expectShown(
        shown().some(node => node.type === type),
        `view ${type}`,
      ),

    readsEvents,
    readsStaff: () => readsEvents().flatMap(event => event.notes),

    /** When the clicks and the notes since the last tap start, in ms. */
    hearsRhythm() {
      const startsOf = sounds => sounds.map(({ when }) => 1000 * when);
      return {
        clicks: startsOf(speaker.filter(isClick)),
        notes: startsOf(speaker.filter(sound => !isClick(sound))),
      };
    },

    /** The pitches of what has played since the last tap, parted at the pause after its key. */
    hearsInKey() {
      const steps = hearsPitches();
      const onsets = [
        ...new Map(speaker.map(note => [note.when, note])).values(),
      ];
      const length = keyLengthIn(
        onsets.map(({ when, samples, sampleRate }, i) => ({
          voices: steps[i].length,
          start: when,
          end: when + samples.length / sampleRate,
        })),
      );
      return { tonic: steps[length - 1][0], steps: steps.slice(length) };
    },

    /** Names what has played since the last tap, from its samples alone. */
    hears() {
      const steps = hearsPitches();
      const item = identify(steps, ITEMS);
      assert.ok(item, `No sound is made of ${JSON.stringify(steps)}`);
      return item.spoken;
    },
  };
}
