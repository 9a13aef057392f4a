import { IDENTITY_REQUIRED_MESSAGE } from '@gatebook/domain/watchlistFields';

export const watchlistErrors = {
  watchlist_identity_required: {
    status: 400,
    field: 'fullName',
    message: IDENTITY_REQUIRED_MESSAGE,
  },
  visitor_has_watchlist_matches: {
    status: 409,
    message: 'This visitor has a watchlist match on record and cannot be deleted',
    constraint: 'watchlist_matches_visitor_key',
  },
};
