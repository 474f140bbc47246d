import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { CountSchema } from '../base/schemas';
import { TimeSchema } from '../base/dates';
import { PLANS } from './products';

/** A store has been known to give one empty answer by mistake. */
const MISSES_TO_END = 2;
/** iOS never tells of a refusal, so the wait for approval has to end by itself. */
const PENDING_MS = 2 * 24 * 60 * 60 * 1000;

export const EntitlementSchema = v.object({
  /** The best plan held, or the last one once it has ended. */
  plan: v.picklist(['none', ...PLANS]),
  active: v.boolean(),
  /** When the subscription's period ends, where the store says. Only shown. */
  expiresAt: v.nullable(TimeSchema),
  lastCheckedAt: v.nullable(TimeSchema),
  /** The running subscription, which buying Lifetime does not cancel. */
  subscription: v.nullable(v.picklist(PLANS)),
  /** Full answers in a row that lacked the Lifetime purchase. */
  lifetimeMisses: CountSchema,
  /** The same for the subscription, which comes and goes apart from Lifetime. */
  subscriptionMisses: v.optional(CountSchema, 0),
  /** The purchases that await approval. */
  pending: v.optional(
    v.array(v.object({ plan: v.picklist(PLANS), since: TimeSchema })),
    [],
  ),
});

/** @typedef {v.InferOutput<typeof EntitlementSchema>} Entitlement */
/** @typedef {import('./billing').Pending} Pending */
/**
 * @template Payload
 * @typedef {import('@reduxjs/toolkit').PayloadAction<Payload>} Event
 */

/**
 * What the store says is held. `checkedAt` marks a full answer from a store
 * that could be reached, well after any empty one. Only that can take anything away.
 * @typedef {object} Report
 * @property {import('./billing').Holding[]} held
 * @property {string} [checkedAt]
 */

/** @type {Entitlement} */
export const NO_ENTITLEMENT = {
  plan: 'none',
  active: false,
  expiresAt: null,
  lastCheckedAt: null,
  subscription: null,
  lifetimeMisses: 0,
  subscriptionMisses: 0,
  pending: [],
};

/** @param {Entitlement} entitlement */
export const hasLifetime = ({ plan, active }) => active && plan === 'lifetime';

/**
 * Whether a plan that was granted still runs. Only the better of two subscriptions is kept, so either stands for both.
 * @param {Entitlement} entitlement
 * @param {import('./products').Plan} plan
 */
export const stillRuns = (entitlement, plan) =>
  plan === 'lifetime'
    ? hasLifetime(entitlement)
    : entitlement.subscription !== null;

/**
 * From the shortest to the longest.
 * @param {Pending[]} pending
 */
export const plansOf = pending =>
  PLANS.filter(plan => pending.some(each => each.plan === plan));

/**
 * Whether the store's last answer lacked something that is still granted.
 * @param {Entitlement} entitlement
 */
export const isInDoubt = ({ lifetimeMisses, subscriptionMisses }) =>
  lifetimeMisses + subscriptionMisses > 0;

/**
 * The one rule for every plan: it ends on the second full answer in a row that lacks it.
 * @param {{wasHeld: boolean, isListed: boolean, isFull: boolean, misses: number}} facts
 */
function judge({ wasHeld, isListed, isFull, misses }) {
  const missed = misses + Number(isFull);
  return wasHeld && !isListed && missed < MISSES_TO_END
    ? { isHeld: true, misses: missed }
    : { isHeld: isListed, misses: 0 };
}

/**
 * A clock that was set far back must not prolong the wait either.
 * @param {Pending} purchase
 * @param {number} now
 */
const isRecent = ({ since }, now) =>
  Math.abs(now - Date.parse(since)) < PENDING_MS;

/**
 * Leaves the state as it is when nothing matches, so that nothing is written.
 * @param {Entitlement} state
 * @param {(purchase: Pending) => boolean} isOver
 */
function dropPending(state, isOver) {
  if (state.pending.some(isOver)) {
    state.pending = state.pending.filter(purchase => !isOver(purchase));
  }
}

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    /** @param {Event<Report>} event */
    purchasesReported(state, event) {
      const { held, checkedAt } = event.payload;
      const isFull = checkedAt !== undefined;
      /** @param {import('./products').Plan} plan */
      const holding = plan => held.find(each => each.plan === plan);

      // Purchases arrive one by one, so Weekly alone does not say that Yearly is gone.
      const keepsYearly = !isFull && state.subscription === 'yearly';
      const listed =
        holding('yearly') ?? (keepsYearly ? undefined : holding('weekly'));
      const subscription = judge({
        wasHeld: state.subscription !== null,
        isListed: listed !== undefined,
        isFull,
        misses: state.subscriptionMisses,
      });
      const lifetime = judge({
        wasHeld: hasLifetime(state),
        isListed: holding('lifetime') !== undefined,
        isFull,
        misses: state.lifetimeMisses,
      });
      state.subscriptionMisses = subscription.misses;
      state.lifetimeMisses = lifetime.misses;
      if (listed || !subscription.isHeld) {
        state.subscription = listed?.plan ?? null;
        state.expiresAt = listed?.expiresAt ?? null;
      }

      const plan = lifetime.isHeld ? 'lifetime' : state.subscription;
      state.active = plan !== null;
      state.plan = plan ?? state.plan;
      state.lastCheckedAt = checkedAt ?? state.lastCheckedAt;
      dropPending(state, purchase => holding(purchase.plan) !== undefined);
    },
    /** @param {Event<Pending>} event */
    purchaseDeferred(state, event) {
      dropPending(state, ({ plan }) => plan === event.payload.plan);
      state.pending.push(event.payload);
    },
    /**
     * Android lists what awaits approval, and what a complete list lacks was declined.
     * @param {Event<{pending: Pending[], isComplete: boolean, now: number}>} event
     */
    pendingListed(state, event) {
      const { pending, isComplete, now } = event.payload;
      /** @type {(list: Pending[], purchase: Pending) => boolean} */
      const lacks = (list, { plan }) => list.every(each => each.plan !== plan);
      dropPending(state, purchase => isComplete && lacks(pending, purchase));
      for (const purchase of pending) {
        if (lacks(state.pending, purchase) && isRecent(purchase, now)) {
          state.pending.push(purchase);
        }
      }
    },
    /** @param {Event<number>} event */
    timeObserved(state, event) {
      dropPending(state, purchase => !isRecent(purchase, event.payload));
    },
  },
});

export const {
  purchasesReported,
  purchaseDeferred,
  pendingListed,
  timeObserved,
} = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
