import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { PLANS } from './products';

/** A store has been known to give one empty answer by mistake. */
const MISSES_TO_REVOKE_LIFETIME = 2;

export const EntitlementSchema = v.object({
  /** The best plan held, or the last one once it has ended. */
  plan: v.picklist(['none', ...PLANS]),
  active: v.boolean(),
  /** When the subscription's period ends, where the store says. Only shown. */
  expiresAt: v.nullable(v.string()),
  lastCheckedAt: v.nullable(v.string()),
  /** The running subscription, which buying Lifetime does not cancel. */
  subscription: v.nullable(v.picklist(PLANS)),
  /** Full answers in a row that lacked the Lifetime purchase. */
  lifetimeMisses: v.number(),
});

/** @typedef {v.InferOutput<typeof EntitlementSchema>} Entitlement */

/**
 * What the store says is held. `checkedAt` marks a full answer from a store
 * that could be reached, and only that can take anything away.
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
};

/** @param {Entitlement} entitlement */
export const hasLifetime = ({ plan, active }) => active && plan === 'lifetime';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Report>} event */
    storeReported(state, event) {
      const { held, checkedAt } = event.payload;
      /** @param {import('./products').Plan} plan */
      const holding = plan => held.find(each => each.plan === plan);

      const subscription = holding('yearly') ?? holding('weekly');
      if (subscription || checkedAt) {
        state.subscription = subscription?.plan ?? null;
        state.expiresAt = subscription?.expiresAt ?? null;
      }

      let isLifetime = hasLifetime(state);
      if (holding('lifetime')) {
        isLifetime = true;
        state.lifetimeMisses = 0;
      } else if (isLifetime && checkedAt) {
        isLifetime = ++state.lifetimeMisses < MISSES_TO_REVOKE_LIFETIME;
      }

      const plan = isLifetime ? 'lifetime' : state.subscription;
      state.active = plan !== null;
      state.plan = plan ?? state.plan;
      state.lastCheckedAt = checkedAt ?? state.lastCheckedAt;
    },
  },
});

export const { storeReported } = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;
