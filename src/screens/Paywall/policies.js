import { SONGBOOK } from '../../redux/catalogue/songbook';
import {
  FREE_LESSONS,
  PREMIUM_LESSONS,
  allOf,
} from '../shared/premium/premiumCounts';
import licences from './licences.json';

/**
 * Where the owner publishes the policies. The app shows its own copies offline,
 * and links to these once they are filled in.
 * @type {Record<string, string | null>}
 */
export const POLICY_LINKS = { terms: null, privacy: null };

export const RENEWAL_TERMS =
  'Weekly and Yearly are charged to your store account, and renew at the price shown unless you cancel there at least 24 hours before the period ends. Lifetime is one payment. Intervals stay free.';

/** Bundled, so that they can be read offline. */
export const POLICIES = {
  terms: {
    title: 'Terms',
    sections: {
      'Using the app':
        'You may use Ear Training on the devices that your store account allows, for your own practice or teaching. The standard terms of the store that you got it from apply too.',
      Premium: `Premium opens the drills of ${allOf('chord')}, ${allOf('scale')}, ${allOf('progression')}, ${allOf('cadence')}, ${allOf('degree')} and ${allOf('numeral')}, with melodies, ${SONGBOOK.length} real tunes, bass lines and lines of chords to take down, singing in a key, and rhythms to tap and take down. It opens their ${PREMIUM_LESSONS} lessons and their ready-made sets, and Insights with its weak-spot drill. All ${allOf('interval')}, named or sung, their ${FREE_LESSONS} lessons and Learn are free. The store shows the price before you pay, and takes the payment.`,
      Renewal: RENEWAL_TERMS,
      'Cancelling and refunds':
        'Cancel in your store account, which Manage subscription in Settings opens. Premium lasts to the end of the period that you paid for. Deleting the app or buying Lifetime cancels nothing. Refunds are the store’s to give, and end Premium.',
      'When Premium ends':
        'Its drills and Insights lock again. Your progress, lesson scores and presets stay.',
      'No warranty':
        'The app is provided as it is, as far as the law allows. Your rights as a consumer are not affected.',
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      'What is collected':
        'Nothing. Ear Training has no account, no analytics, no advertising and no server.',
      'The microphone':
        'It is used only in singing drills, and only if you allow it. Your voice is analysed on this device as you sing, and the sound is never stored or sent. Only your answers are kept, as in any other drill. You can withdraw the permission in your device’s settings, and all but singing still works.',
      'What stays on this device':
        'Your answers, lesson scores, presets and settings, and which plan you hold. They are left out of the phone’s automatic backups.',
      'Backups that you save':
        'Save a backup, in Settings, writes your answers, lesson scores, presets and settings to one file, in the place that you choose. The app sends it nowhere, and it holds no purchase. It is not encrypted, so anyone who has the file can read it. To restore, the app reads only the file that you pick.',
      'The store':
        'The app asks the store for prices and for what you have bought, and makes no other network call. The store handles payment under its own privacy policy, and the app never sees your payment details.',
      'Deleting your data':
        'Reset all progress, in Settings, deletes your practice and presets. Deleting the app removes everything but the backups that you saved, which are yours to delete.',
    },
  },
  credits: {
    title: 'Credits',
    sections: {
      Bravura:
        'The clefs, notes and other signs on the staff are from Bravura, a music font by Steinberg Media Technologies GmbH.',
      VexFlow:
        'The staff is drawn by VexFlow, by Mohit Muthanna Cheppudira and its contributors.',
    },
    licences: {
      'Bravura’s licence': licences.bravura,
      'VexFlow’s licence': licences.vexflow,
    },
  },
};
