import { isPossibleMatch } from '@gatebook/domain/watchlist';

import { getMatchHeading } from './watchlistLabels';
import { joinParts } from '../../utils/text';
import Notice from '../common/Notice';

/**
 * Warns of exact hits with their reasons, or else of possible matches with their listed names too.
 *
 * @param {object[]} props.hits At least one.
 * @param {object[]} props.entries The entries in which `hits` were found.
 */
export default function WatchlistNotice({ hits, entries }) {
  const { title, tone, icon } = getMatchHeading(hits);
  const exactReasons = hits.filter((hit) => !isPossibleMatch(hit)).map((hit) => hit.reason);
  const getListedName = (hit) => entries.find(({ id }) => id === hit.entryId).fullName;
  const text =
    exactReasons.length > 0
      ? `On the watchlist: ${joinParts(...exactReasons)}`
      : `${title}: ${joinParts(...hits.map((hit) => `${getListedName(hit)} (${hit.reason})`))}`;

  return <Notice tone={tone} icon={icon} text={text} />;
}
