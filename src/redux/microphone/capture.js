/** What a phone's input and a browser's both give. */

/** Android's converter drops input when it downsamples, which raises the pitch. */
export const CAPTURE_RATE = 48000;
/** 32 ms. */
export const BUFFER_FRAMES = 1536;

/**
 * 'insecure' is a browser without HTTPS, and 'silent' an input that stopped giving sound.
 * @typedef {'refused' | 'missing' | 'busy' | 'insecure' | 'failed' | 'silent'} Fault
 */

/**
 * @typedef {object} Listeners
 * @property {(samples: Float32Array) => void} onSamples Mono, at `CAPTURE_RATE`.
 * @property {(fault: Fault) => void} onFault
 */

/**
 * One use of the input. Nothing rejects, and `stop` may come while the others are under way.
 * @typedef {object} Capture
 * @property {() => Promise<Fault | undefined>} start
 * @property {() => Promise<Fault | undefined>} [restart] Only where pitch can drift without it.
 * @property {() => void} stop
 */

/**
 * @typedef {object} Input
 * @property {() => Promise<boolean>} isAllowed
 * @property {() => Promise<'allowed' | Fault>} ask
 * @property {(listeners: Listeners) => Capture} capture
 */
