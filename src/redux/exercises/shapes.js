/** What every exercise takes and gives. All of it is plain data, and none is stored. */

/** @typedef {import('../catalogue/catalogue').Pool} Pool */
/** @typedef {import('../catalogue/tracks').Mode} Mode */
/** @typedef {import('../music/passage').Passage} Passage */
/** @typedef {Pick<import('../settings/settingsSlice').Settings, 'range' | 'tempoBpm'> & {voice?: 'high' | 'low' | null}} Settings */

/**
 * What a round practises. If it `isLoose`, any of the pool's sounds will do.
 * @typedef {{pool: Pool, itemId: string, mode: Mode, isLoose?: boolean}} Target
 */

/**
 * The phrase of the songbook that a question is, with the whole tune in its key.
 * @typedef {{songId: string, phrase: number, whole: Passage}} Source
 */

/**
 * @typedef {object} Context
 * @property {Settings} settings
 * @property {import('../base/random').Random} random
 * @property {Question} [previous]
 * @property {Source[]} [spent] Those of the session's earlier questions.
 * @property {number} [rootMidi] In place of a drawn one.
 * @property {number} [hummed] A pitch that the singer chose, for the first rounds to lie near.
 */

/**
 * A sound to play outside a round.
 * @typedef {object} Example
 * @property {string} itemId
 * @property {Mode} mode
 * @property {number} [rootMidi] Its lowest note or its tonic, if not middle C.
 * @property {Pool} [pool] Lends it its exercise, key and voicing.
 */

/**
 * One thing to answer, which starts at `passage.events[event]`.
 * @typedef {{itemId: string, event: number}} Part
 */

/**
 * What is played before a question to set its key.
 * @typedef {object} Lead
 * @property {import('../music/keys').Key} key
 * @property {Passage} cadence
 * @property {Passage} reminder What is enough while the key is fresh.
 * @property {number} age How many rounds running have had the key before this one.
 */

/**
 * How a question is answered, and from when. One that `isRead` shows its passage, and one with
 * so many `slots` hides how many parts it has.
 * @typedef {{kind: 'choice' | 'slots' | 'beats' | 'voice' | 'taps', opens: 'withSound' | 'afterSound', isRead?: boolean, slots?: number}} Input
 */

/**
 * All of one round.
 * @typedef {object} Question
 * @property {import('../catalogue/areas').ExerciseName} exercise
 * @property {Mode} mode
 * @property {number} rootMidi A tonic, or else the lowest note.
 * @property {Lead} [lead]
 * @property {Passage} passage
 * @property {Passage} [prompt] What is played to ask it, if the passage is the learner's to make.
 * @property {Part[]} parts
 * @property {string[]} choices For every part.
 * @property {Input} input
 * @property {Source} [source]
 * @property {boolean} [isOpen] Whether its chords are spread out.
 * @property {number[]} [range] From the tonic, where its degrees and a guess's may lie.
 */

/**
 * How one part was answered. A skip has no `answerId`.
 * @typedef {{itemId: string, answerId: string | null, correct: boolean}} Mark
 */

/**
 * A response that cannot be marked, so that the round is asked again unscored.
 * @typedef {{reason: string}} Retry
 */

/**
 * The facts of a result, for the view that it names. Each view has more.
 * @typedef {object} Explanation
 * @property {string} view
 * @property {boolean} hasGuess Whether there is a wrong response to play.
 * @property {boolean} [isBrief] Short enough for a correction to play the guess before the answer.
 * @property {Passage} [walk] The answer moving home, which is played after a right one too.
 * @property {Passage} [extra] One more thing to hear, which the view names.
 * @property {import('../music/notes').Note} [from] The note that every choice is played from.
 */

/**
 * What keeps some sounds from making a session.
 * @typedef {{kind: 'unreachable' | 'soundAlike' | 'tappedAlike', itemIds: string[]} | {kind: 'guessable' | 'mixedMetres' | 'fewRhythms'}} Fault
 */

/**
 * A response is whatever the question's input gives, and null is a skip.
 * @template [Response=any]
 * @typedef {object} Exercise
 * @property {object} traits
 * @property {boolean} traits.keepsButtons Its buttons belong to a lesson's key or style, and are never narrowed or pooled.
 * @property {boolean} traits.isLine A round holds several sounds.
 * @property {boolean} traits.isByButton One tap answers a round, so two of its sounds can be drilled as a pair.
 * @property {boolean} [traits.isFromBook] Its questions are chosen and not made, so it can promise no sound.
 * @property {(target: Target, context: Context) => Question} ask
 * @property {(example: Example, settings: Settings) => Question} example One sound by itself, the same each time.
 * @property {(question: Question, response: Response, earlier: Retry[]) => Mark[] | Retry} mark
 * @property {(question: Question, response: Response) => Passage} soundOf What the question would have been, were the response right.
 * @property {(question: Question, itemId: string) => Passage} soundOfChoice One sound, from the question's root.
 * @property {(question: Question, response: Response | null, earlier?: Retry[]) => Explanation} explain
 * @property {(pool: Pool) => Fault | null} [faultIn] If not every pool can be played.
 */

export {};
