import { MAX_SUMMARY_COMMENT_LENGTH, MAX_XLSX_ROW_COUNT } from '@gatebook/domain/limits';
import {
  ALL_SITES_LABEL,
  findReportRangeError,
  REPORT_FORMAT_LABELS,
  SITE_SUMMARY_TYPE,
} from '@gatebook/domain/reports';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import ExportStatus from './ExportStatus';
import ReportTypeGrid from './ReportTypeGrid';
import { useReportExport } from './useReportExport';
import { buildReportRequest } from '../../api/reports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSiteTime';
import { resolveDateRange } from '../../utils/dateRanges';
import { getLocalDate } from '../../utils/dates';
import AppText from '../common/AppText';
import ChoiceChips from '../common/ChoiceChips';
import DateRangeField from '../common/DateRangeField';
import FieldError from '../common/FieldError';
import FieldRow from '../common/FieldRow';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import Notice from '../common/Notice';
import SiteFilterField from '../common/SiteFilterField';

const FORMAT_HINTS = {
  csv: 'For other programs. It holds any number of rows.',
  xlsx: `For a spreadsheet, with real dates and numbers. Up to ${MAX_XLSX_ROW_COUNT.toLocaleString('en')} rows.`,
  pdf: 'With totals and a chart, ready to print.',
};

export default function ReportForm() {
  const { site: currentSite } = useSession();
  const isOnline = useIsOnline();
  const [type, setType] = useState('visit');
  const [selectedSite, setSelectedSite] = useState(currentSite);
  const [rangeSelection, setRangeSelection] = useState(null);
  const [selectedFormat, setSelectedFormat] = useState('csv');
  const methods = useForm({ defaultValues: { comment: '' } });
  const commentText = useWatch({ control: methods.control, name: 'comment' });

  const isSiteSummary = type === SITE_SUMMARY_TYPE;
  const site = isSiteSummary ? (selectedSite ?? currentSite) : selectedSite;
  const format = isSiteSummary ? 'pdf' : selectedFormat;
  const comment = (isSiteSummary && commentText.trim()) || undefined;

  const today = getLocalDate(useNow(), (site ?? currentSite).timezone);
  const defaultSelection = { preset: isSiteSummary ? 'last_month' : 'last_7_days' };
  const range = resolveDateRange(rangeSelection ?? defaultSelection, today);
  const rangeError = findReportRangeError(range);
  // Sites can be on different dates, so the server resolves a preset for each one.
  const preset = site ? undefined : range.preset;

  const query = { type, from: range.from, to: range.to, format, siteId: site?.id, preset, comment };
  const request = buildReportRequest(query, site?.name ?? ALL_SITES_LABEL);
  const { state, exportReport, cancelExport } = useReportExport(request);
  const isDownloading = state.status === 'downloading';
  const form = {
    methods,
    submitForm: exportReport,
    submitCount: 0,
    hasUnsavedChanges: Boolean(comment) && state.status !== 'ready',
    errorMessage: isOnline ? state.message : undefined,
  };

  return (
    <FormScreen
      title="Reports"
      form={form}
      submitLabel={`Export ${REPORT_FORMAT_LABELS[format]}`}
      isSubmitDisabled={isDownloading || !isOnline || Boolean(rangeError)}
      footerContent={
        <>
          {!isOnline && !isDownloading && (
            <Notice icon="cloud-offline-outline" text="Reports need a connection." />
          )}
          {state.fileName && <ExportStatus state={state} onCancel={cancelExport} />}
        </>
      }>
      <ReportTypeGrid value={type} onChange={setType} />
      <FieldRow minFieldWidth={170}>
        <SiteFilterField site={site} isSiteRequired={isSiteSummary} onChange={setSelectedSite} />
        <DateRangeField range={range} onChange={setRangeSelection} />
      </FieldRow>
      <FieldError message={rangeError} />
      {isSiteSummary ? (
        <>
          <FormTextField
            name="comment"
            label="Your comment for the client"
            maxLength={MAX_SUMMARY_COMMENT_LENGTH}
            multiline
          />
          <AppText variant="secondary">
            Read its incidents before you send it. A photo or a misspelt name can still identify
            someone.
          </AppText>
        </>
      ) : (
        <>
          <ChoiceChips
            label="Format"
            options={REPORT_FORMAT_LABELS}
            value={format}
            onChange={setSelectedFormat}
          />
          <AppText variant="secondary">{FORMAT_HINTS[format]}</AppText>
        </>
      )}
    </FormScreen>
  );
}
