import { createDailyReportShape, getDefaultReportTimestamp } from '@gatebook/domain/dailyReports';
import { clampEndTime } from '@gatebook/domain/time';
import { useEffect } from 'react';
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

function getTextValues(report) {
  return { summary: report?.summary ?? '', notes: report?.notes ?? '' };
}

function hasSameText(first, second) {
  return first.summary === second.summary && first.notes === second.notes;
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
    defaultValues: {
      date: rejectedReport?.date ?? initialDate ?? shiftDate,
      ...getTextValues(rejectedReport),
    },
    confirmSubmit: confirmReplacement,
    buildAction: buildReportAction,
    onSuccess,
  });
  const { control, getValues, reset, formState } = form.methods;
  const prefilledValues = formState.defaultValues;
  const date = useWatch({ control, name: 'date' });
  const [existingReport] = useDailyReport({ siteId: site.id, guardId: user.id, date }).items;

  // Prefills the form when `existingReport` changes, unless the text fields have been edited.
  useEffect(() => {
    const savedValues = getTextValues(existingReport);
    const hasOwnText = Boolean(rejectedReport) || !hasSameText(getValues(), prefilledValues);
    if (!hasOwnText && !hasSameText(savedValues, prefilledValues)) reset({ date, ...savedValues });
  }, [date, existingReport, rejectedReport, prefilledValues, getValues, reset]);

  /** Requests confirmation when the form was not prefilled with the text of `existingReport`. */
  function confirmReplacement() {
    if (!existingReport || hasSameText(getTextValues(existingReport), prefilledValues)) return true;
    return feedback.requestConfirmation({
      title: `Replace your report for ${formatDate(date)}?`,
      message: `It now reads: ${existingReport.summary}`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  function buildReportAction(values) {
    const now = clock.getTimestamp();
    // The server keeps the latest `submittedAt`, so it must not precede that of `existingReport`.
    const submittedAt = clampEndTime(existingReport?.submittedAt ?? now, now);
    const reportId = existingReport?.id ?? newReportId;
    return buildSubmitDailyReportAction(reportId, site, { ...values, submittedAt });
  }

  return { form, date, existingReport };
}
