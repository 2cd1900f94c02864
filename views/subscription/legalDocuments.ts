// The text of the Terms and Privacy pages.

import { FREE_COLLECTION_LIMIT, FREE_ITEM_LIMIT } from '../../constants/limits';
import type { RootParamList } from '../../constants/routes';
import { OFFLINE_TRUST_DAY_COUNT } from '../../constants/subscription';

export type LegalDocumentName = RootParamList['Legal']['document'];

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'Vitrine keeps your records. They stay yours, with or without a subscription.',
  sections: [
    {
      heading: 'Records, not valuations',
      body: 'Every value in Vitrine is declared by you. Vitrine gives no valuations, authentication or financial advice, and its reports are not certified appraisals. Your insurer decides what it accepts.',
    },
    {
      heading: 'The free plan',
      body: `The free plan holds ${FREE_COLLECTION_LIMIT} collection and ${FREE_ITEM_LIMIT} items, counting sold and lost ones. It includes reminders, the app lock and exporting all your data.`,
    },
    {
      heading: 'Vitrine Plus',
      body: 'Plus adds unlimited collections and items, and PDF reports. Your store account is charged the price shown when you confirm. The subscription renews automatically for the same period until you cancel.',
    },
    {
      heading: 'Cancelling and refunds',
      body: 'Choose Manage in Settings, at least 24 hours before the next renewal. Plus lasts until the end of the period you paid for. Deleting the app does not cancel it. Refunds are handled by the store, under its terms.',
    },
    {
      heading: 'When Plus ends',
      body: `Nothing is deleted. You can still view, edit and export everything. New PDFs, and new items or collections beyond the free plan, need Plus again. Without a connection, Plus keeps working for ${OFFLINE_TRUST_DAY_COUNT} days.`,
    },
    {
      heading: 'Your backups',
      body: 'Your records are only on this phone, so nobody can recover them for you. Export them regularly and keep the file somewhere else.',
    },
    {
      heading: 'Licence',
      body: 'You may use Vitrine under the standard licence terms of the store you got it from. It is provided as is, as far as the law allows. These terms do not limit your rights as a consumer.',
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy policy',
  summary: 'No account, no cloud and no tracking. Your records stay on this phone.',
  sections: [
    {
      heading: 'What Vitrine collects',
      body: 'Nothing. Vitrine has no server, analytics or advertising. Its makers never see your items, photos or values.',
    },
    {
      heading: 'Where your records are',
      body: 'In the app’s private storage on this phone. They are left out of the phone’s cloud backup, so an export is your only backup.',
    },
    {
      heading: 'What leaves the phone',
      body: 'Only the reports, exports and photos that you choose to share or save. These files are not encrypted, so anyone who has them can read them.',
    },
    {
      heading: 'Purchases',
      body: 'Vitrine asks the store for prices and whether Plus is active. The store handles payment under its own privacy policy. Vitrine never sees your payment details, and the store never sees your records.',
    },
    {
      heading: 'Camera and photos',
      body: 'The camera is on only while you take photos. From your library, Vitrine receives only the photos you pick. It removes their location and other hidden details.',
    },
    {
      heading: 'App lock and reminders',
      body: 'Your phone checks your face, fingerprint or passcode, and tells Vitrine only the result. Reminders are scheduled on the phone.',
    },
    {
      heading: 'Deleting your data',
      body: 'Choose Delete all data in Settings, or delete the app. Files that you have shared stay wherever you put them.',
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  terms: TERMS,
  privacy: PRIVACY,
};
