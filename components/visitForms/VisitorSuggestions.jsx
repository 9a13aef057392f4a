import { groupByKey } from '@gatebook/domain/grouping';
import { findPassProblem } from '@gatebook/domain/recurringPasses';
import { getVisitTimestamp } from '@gatebook/domain/visits';

import PassSuggestion from './PassSuggestion';
import SuggestionCard from './SuggestionCard';
import { useVisitorSuggestions } from './useVisitorSuggestions';
import { useSiteTime } from '../../hooks/useSiteTime';
import { joinParts } from '../../utils/text';
import { describeVisitor } from '../visitors/describeVisitor';
import { getVisitBadge } from '../visits/visitBadge';

const MAX_SUGGESTION_COUNT = 4;
const MIN_VISITOR_COUNT = 2;
const ON_SITE_BADGE = { label: 'Already on site', tone: 'amber' };
const DENIED_BADGE = { label: 'Turned away', tone: 'red' };

/**
 * Today's bookings first, then multi-day passes, then the people on site, then earlier visitors.
 *
 * @param {{text: string, isPlate: boolean}} props.search
 * @param {(visitor: object) => void} props.onSelect
 * @param {(visit: object) => void} [props.onOpenVisit] Without it, only visitors are suggested.
 */
export default function VisitorSuggestions({ search, onSelect, onOpenVisit }) {
  const { bookings, passes, onSiteVisits, visitors } = useVisitorSuggestions(search);
  const { today, getDate, formatDate, formatTimestamp } = useSiteTime();
  const onSiteVisitorIds = new Set(onSiteVisits.map((visit) => visit.visitorId));
  const offSitePasses = passes.filter((pass) => !onSiteVisitorIds.has(pass.visitorId));
  const openRecords = onOpenVisit ? [...bookings, ...offSitePasses, ...onSiteVisits] : [];
  const openRecordsByVisitorId = groupByKey(openRecords, (record) => record.visitorId);
  const invalidPasses = passes.filter((pass) => findPassProblem(pass, today));

  /** An expected visitor who has been here before can also come for another reason. */
  function isSelectable({ id, lastVisit }) {
    return !openRecordsByVisitorId
      .get(id)
      ?.some((record) => !invalidPasses.includes(record) && (record.checkInAt || !lastVisit));
  }

  function describeVisit(timeText, { hostName, vehicle }) {
    return joinParts(timeText, `Host: ${hostName}`, vehicle?.plate);
  }

  function describeHistory({ lastVisit, deniedAt }) {
    if (lastVisit)
      return describeVisit(`Last here ${formatDate(getDate(lastVisit.checkInAt))}`, lastVisit);
    return deniedAt ? `At this gate ${formatTimestamp(deniedAt)}` : 'No earlier check-in';
  }

  function renderVisit(visit) {
    const isBooking = visit.status === 'expected';
    const time = formatTimestamp(getVisitTimestamp(visit));
    return (
      <SuggestionCard
        key={visit.id}
        title={visit.visitor.fullName}
        lines={[
          describeVisitor(visit.visitor),
          describeVisit(isBooking ? `Booked today ${time}` : `Since ${time}`, visit),
        ]}
        badge={isBooking ? getVisitBadge(visit) : ON_SITE_BADGE}
        actionLabel={isBooking ? 'Check in' : 'Open'}
        isPrimary={isBooking}
        onPress={() => onOpenVisit(visit)}
      />
    );
  }

  function renderOpenRecord(record) {
    if (!passes.includes(record)) return renderVisit(record);
    return <PassSuggestion key={record.id} pass={record} onOpenVisit={onOpenVisit} />;
  }

  function renderVisitor(visitor) {
    return (
      <SuggestionCard
        key={visitor.id}
        title={visitor.fullName}
        lines={[describeVisitor(visitor), describeHistory(visitor)]}
        badge={visitor.deniedAt && DENIED_BADGE}
        actionLabel="Use"
        onPress={() => onSelect(visitor)}
      />
    );
  }

  const visitorCount = Math.max(MAX_SUGGESTION_COUNT - openRecords.length, MIN_VISITOR_COUNT);
  const shownVisitors = visitors.filter(isSelectable).slice(0, visitorCount);
  return (
    <>
      {openRecords.slice(0, MAX_SUGGESTION_COUNT - shownVisitors.length).map(renderOpenRecord)}
      {shownVisitors.map(renderVisitor)}
    </>
  );
}
