import { canUndoImport } from '@gatebook/domain/imports';
import { useMemo } from 'react';

import UndoImportButton from './UndoImportButton';
import { describeUndo } from './useImportUndo';
import { createBookingImportListQuery } from '../../caching/bookingImportQueries';
import { useQuery } from '../../hooks/useQuery';
import { useSession } from '../../hooks/useSession';
import { formatFullTimestamp } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

export default function BookingImportsScreen() {
  const { user, site } = useSession();
  const result = useQuery(useMemo(() => createBookingImportListQuery(site), [site]));

  function renderImport(bookingImport) {
    const { id, bookingCount, createdAt, createdByName, removedCount } = bookingImport;
    const isUndone = removedCount !== null;
    return (
      <Card>
        <AppText variant="title">{formatCount(bookingCount, 'booking')}</AppText>
        <AppText variant="secondary">
          {joinParts(formatFullTimestamp(createdAt, site.timezone), createdByName)}
        </AppText>
        {isUndone && <Notice tone="grey" text={`Undone: ${describeUndo(bookingImport)}`} />}
        {!isUndone && canUndoImport(user, bookingImport) && <UndoImportButton importId={id} />}
      </Card>
    );
  }

  return (
    <Screen title="Earlier imports">
      <RecordList
        result={result}
        emptyState={{
          title: 'No imports yet',
          hint: 'Each file of bookings that is imported appears here.',
        }}
        renderRecord={renderImport}
      />
    </Screen>
  );
}
