import {
  createDailyReportShape,
  getDefaultReportTimestamp,
  hasSameReportText,
  pickReportText,
} from '@gatebook/domain/dailyReports';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useDailyReport } from './useDailyReports';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useRecordId } from '../../hooks/useRecordId';
import { useSession } from '../../hooks/useSession';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildSubmitDailyReportAction } from '../../offline/dailyReportActions';
import { useDraftForm } from '../common/useDraftForm';
import { useLatestShift } from '../timeClock/useShifts';

const formSchema = z.object({ date: z.iso.date(), ...createDailyReportShape(z) });

const EMPTY_REPORT = { summary: null, notes: null };
const FIELD_VIEWS = { summary: { label: 'Summary' }, notes: { label: 'Notes' } };

function getTextValues(report) {
  return { summary: report?.summary ?? '', notes: report?.notes ?? '' };
}

/**
 * Returns the form, its current `date`, and the user's `existingReport` for that date.
 *
 * @param {string} [initialDate] Overrides the default date, which is derived from the latest shift.
 */
export function useDailyReportForm({ initialDate, onSuccess }) {
  const { clock, feedback } = useStores();
  const { user, site } = useSession();
  const { getDate, formatDate } = useSiteTime();
  const { correctedAction } = useActionSubmitter();
  const rejectedReport = correctedAction?.payload.body;
  const shiftDate = getDate(getDefaultReportTimestamp(useLatestShift(), clock.getTimestamp()));
  const newReportId = useRecordId();

  const form = useDraftForm({
    formKey: initialDate ? `dailyReport/${initialDate}` : 'dailyReport',
    label: 'daily report',
    schema: formSchema,
    initialRecord: rejectedReport?.expectedValues ? pickReportText(rejectedReport) : EMPTY_REPORT,
    defaultValues: {
      date: rejectedReport?.date ?? initialDate ?? shiftDate,
      ...getTextValues(rejectedReport),
    },
    fieldViews: FIELD_VIEWS,
    getFormValues: getTextValues,
    getFields: pickReportText,
    confirmSubmit: confirmReplacement,
    buildAction: buildReportAction,
    onSuccess,
  });
  const date = useWatch({ control: form.methods.control, name: 'date' });
  const [existingReport] = useDailyReport({ siteId: site.id, guardId: user.id, date }).items;

  // The record depends on the `date` input, so useDraftForm cannot be given it.
  const followReport = useEffectEvent(() => {
    const seenValues = getTextValues(form.getSeenRecord());
    // An edited form keeps both texts when its report is deleted.
    const isEdited = !hasSameReportText(form.methods.getValues(), seenValues);
    if (existingReport || !isEdited) form.followRecord(existingReport ?? EMPTY_REPORT);
  });

  useEffect(() => followReport(), [existingReport]);

  /** True when the user wrote a summary before `existingReport` was loaded. */
  function replacesUnseenSummary(seenReport) {
    return Boolean(existingReport) && seenReport.summary === null;
  }

  function confirmReplacement(_values, seenReport) {
    if (!replacesUnseenSummary(seenReport)) return true;
    return feedback.requestConfirmation({
      title: `Replace your report for ${formatDate(date)}?`,
      message: `It now reads: ${existingReport.summary}`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  function buildReportAction({ edit, values, seenRecord }) {
    const body = { ...values, submittedAt: clock.getTimestamp() };
    if (!existingReport) return buildSubmitDailyReportAction(newReportId, site, body);
    const confirmedValues = replacesUnseenSummary(seenRecord) && {
      summary: existingReport.summary,
    };
    const expectedValues = { ...edit.expectedValues, ...confirmedValues };
    return buildSubmitDailyReportAction(existingReport.id, site, { ...body, expectedValues });
  }

  return { form, date, existingReport };
}
