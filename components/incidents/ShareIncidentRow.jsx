import { buildIncidentReportRequest } from '../../api/reports';
import { useStores } from '../../contexts/storesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import MenuRow from '../common/MenuRow';
import { useReportExport } from '../reports/useReportExport';

function describeShareState(state, incident) {
  if (state.status === 'downloading') return 'Preparing…';
  if (state.status === 'failed') return state.message;
  return incident.isPending ? 'Without what is waiting to be sent' : 'With photos and timeline';
}

/** The server draws the PDF, so `incident` must have been sent. */
export default function ShareIncidentRow({ incident }) {
  const { feedback } = useStores();
  const { site } = useSession();
  const isOnline = useIsOnline();
  const { state, exportReport } = useReportExport(buildIncidentReportRequest(incident, site.name));

  return (
    <MenuRow
      title="Share PDF"
      hint={isOnline ? describeShareState(state, incident) : 'Needs a connection'}
      icon="share-outline"
      isCommand
      onPress={isOnline ? exportReport : () => feedback.showWarning('A PDF needs a connection')}
    />
  );
}
