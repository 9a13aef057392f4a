import VisitorMenu from './VisitorMenu';
import { useSiteTime } from '../../hooks/useSiteTime';
import DetailPanel from '../common/DetailPanel';
import RecordHeading from '../common/RecordHeading';
import SectionTitle from '../common/SectionTitle';

export default function VisitorSummary({ visitor, hasVisits }) {
  const { formatTimestamp } = useSiteTime();
  return (
    <>
      <RecordHeading title={visitor.fullName} subtitle={visitor.company} />
      <DetailPanel
        rows={{
          Phone: visitor.phone,
          Email: visitor.email,
          Added: formatTimestamp(visitor.createdAt),
          Erased: visitor.erasedAt && formatTimestamp(visitor.erasedAt),
        }}
      />
      {!visitor.erasedAt && <VisitorMenu visitor={visitor} hasVisits={hasVisits} />}
      <SectionTitle title="Visits" />
    </>
  );
}
