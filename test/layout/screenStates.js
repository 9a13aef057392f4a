import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields } from '../support/renderApp';

/**
 * @typedef {object} ScreenState
 * @property {string} screenName
 * @property {() => Promise<unknown>} enterState Runs once the screen is open and loaded.
 * @property {boolean} [isKeyboardOpen]
 * @property {'ios' | 'android'} [platform] For a state that only one platform has.
 */

/** A thumbnail's button and its image have the same label. */
async function pressFirst(label) {
  const [element] = await screen.findAllByLabelText(label);
  fireEvent.press(element);
}

async function openColumnForm() {
  await pressFirst('Choose a file');
  await pressFirst('Choose columns');
}

/** @type {Record<string, ScreenState>} By the name of the component that renders the modal. */
export const MODAL_STATES = {
  ChoiceField: { screenName: 'AuditLog', enterState: () => pressFirst(/^Record type: /) },
  ConfirmDialog: { screenName: 'ReviewList', enterState: () => pressFirst(/^Mark reviewed: /) },
  ColumnField: {
    screenName: 'Import',
    async enterState() {
      await openColumnForm();
      await pressFirst(/^Host: Host/);
    },
  },
  DateRangeSheet: { screenName: 'Reports', enterState: () => pressFirst(/^Dates: /) },
  ExtendPassSheet: {
    screenName: 'RecurringPassDetail',
    enterState: () => pressFirst('Extend pass'),
  },
  FeeCollectionDialog: { screenName: 'VisitDetail', enterState: () => pressFirst('Check out') },
  FormDateField: { screenName: 'CorrectTimeEntry', enterState: () => pressFirst(/^Date: /) },
  FormPickerField: {
    screenName: 'NewIncident',
    enterState: () => pressFirst(/^Category: /),
    platform: 'ios',
  },
  PhotoViewer: { screenName: 'IncidentDetail', enterState: () => pressFirst(/^Photo/) },
  ReasonDialog: {
    screenName: 'TimeEntryDetail',
    enterState: () => pressFirst('Delete entry'),
    isKeyboardOpen: true,
  },
  SignOutButton: { screenName: 'Account', enterState: () => pressFirst('Sign out') },
  WatchlistDecisionDialog: { screenName: 'CheckIn', enterState: () => pressFirst('Check in') },
};

/** @type {Record<string, ScreenState>} Content that a screen renders only after input. */
export const CONTENT_STATES = {
  PossibleMatch: {
    screenName: 'WalkIn',
    async enterState() {
      await fillFields({ Name: 'Viktor Crane' });
      await screen.findByLabelText('Not this person');
    },
  },
  LongShiftPanel: {
    screenName: 'TimeEntryDetail',
    enterState: () => screen.findByLabelText('Confirm the whole shift'),
  },
  ColumnForm: { screenName: 'Import', enterState: openColumnForm },
  ImportResult: { screenName: 'Import', enterState: () => pressFirst(/^Choose a/) },
  RollCallChecklist: {
    screenName: 'RollCall',
    async enterState() {
      await pressFirst('Start roll call');
      await screen.findByLabelText('Finish roll call');
    },
  },
  SearchResults: {
    screenName: 'Search',
    enterState: () => fillFields({ 'Name, booking code or plate': 'Noemi' }),
  },
  ShiftTotalList: { screenName: 'TimeClockReview', enterState: () => pressFirst('Hours') },
  VisitorSuggestions: { screenName: 'WalkIn', enterState: () => fillFields({ Phone: '555' }) },
  WatchlistMatches: { screenName: 'Watchlist', enterState: () => pressFirst('Matches') },
};
