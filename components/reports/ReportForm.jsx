import {
  ALL_SITES_LABEL,
  buildReportFileName,
  findReportRangeError,
} from '@gatebook/domain/reports';
import { useState } from 'react';

import ExportStatus from './ExportStatus';
import ReportTypeList from './ReportTypeList';
import { useReportExport } from './useReportExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { resolveDateRange } from '../../utils/dateRanges';
import { getLocalDate } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ChoiceChips from '../common/ChoiceChips';
import DateRangeField from '../common/DateRangeField';
import FieldError from '../common/FieldError';
import FieldRow from '../common/FieldRow';
import Notice from '../common/Notice';
import ScreenFooter from '../common/ScreenFooter';
import ScrollContent from '../common/ScrollContent';
import SiteFilterField from '../common/SiteFilterField';

const FORMAT_LABELS = { csv: 'CSV', pdf: 'PDF' };
const FORMAT_HINTS = {
  csv: 'Opens in Excel or any other spreadsheet.',
  pdf: 'With a summary and a chart, ready to hand to a client.',
};

export default function ReportForm() {
  const { site: currentSite } = useSession();
  const isOnline = useIsOnline();
  const [type, setType] = useState('visit');
  const [site, setSite] = useState(currentSite);
  const [rangeSelection, setRangeSelection] = useState({ preset: 'Last 7 days' });
  const [format, setFormat] = useState('csv');

  // Presets are relative to the date at the selected `site`, whose timezone can differ.
  const today = getLocalDate(useNow(), (site ?? currentSite).timezone);
  const range = resolveDateRange(rangeSelection, today);
  const rangeError = findReportRangeError(range);
  const query = { type, from: range.from, to: range.to, format, siteId: site?.id };
  const fileName = buildReportFileName(query, site?.name ?? ALL_SITES_LABEL);
  const { state, exportReport, cancelExport } = useReportExport(query, fileName);
  const isDownloading = state.status === 'downloading';

  return (
    <>
      <ScrollContent>
        <ReportTypeList value={type} onChange={setType} />
        <FieldRow minFieldWidth={170}>
          <SiteFilterField site={site} onChange={setSite} />
          <DateRangeField range={range} onChange={setRangeSelection} />
        </FieldRow>
        <FieldError message={rangeError} />
        <ChoiceChips label="Format" options={FORMAT_LABELS} value={format} onChange={setFormat} />
        <AppText variant="secondary">{FORMAT_HINTS[format]}</AppText>
      </ScrollContent>
      <ScreenFooter>
        {!isOnline && !isDownloading && (
          <Notice icon="cloud-offline-outline" text="Reports need a connection." />
        )}
        {isOnline && state.status === 'failed' && <Notice tone="red" text={state.message} />}
        {(isDownloading || state.status === 'ready') && (
          <ExportStatus state={state} onCancel={cancelExport} />
        )}
        <ActionButton
          label={`Export ${FORMAT_LABELS[format]}`}
          icon="share-outline"
          disabled={isDownloading || !isOnline || Boolean(rangeError)}
          onPress={exportReport}
        />
      </ScreenFooter>
    </>
  );
}
