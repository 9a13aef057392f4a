import {
  canCorrectVisit,
  canDeleteVisit,
  canEditVisit,
  canTransitionVisit,
} from '@gatebook/domain/visits';
import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { buildCancelVisitAction, buildDeleteVisitAction } from '../../offline/visitActions';
import DeleteRow from '../common/DeleteRow';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import { usePassDocuments } from '../passes/usePassDocuments';

export default function VisitMenu({ visit }) {
  const navigation = useNavigation();
  const { outbox, feedback } = useStores();
  const { user } = useSession();
  const { sharePass, printBadge } = usePassDocuments(visit);
  const { fullName } = visit.visitor;

  const [cancelBooking] = useCommand(async () => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Cancel this booking?',
      message: `${fullName} can no longer check in with it.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const actionResult = await outbox.submitAction(buildCancelVisitAction(visit));
    feedback.showSuccessMessage('Booking cancelled', actionResult);
  });

  function deleteVisit() {
    navigation.goBack();
    return outbox.submitAction(buildDeleteVisitAction(visit));
  }

  return (
    <Panel>
      {visit.status === 'expected' && (
        <MenuRow
          title="Share pass"
          icon="qr-code-outline"
          tone="green"
          isCommand
          onPress={sharePass}
        />
      )}
      {visit.status === 'on_site' && (
        <MenuRow
          title="Print badge"
          icon="print-outline"
          tone="green"
          isCommand
          onPress={printBadge}
        />
      )}
      {visit.status === 'cancelled' && !visit.visitor.erasedAt && (
        <MenuRow
          title="Book again"
          icon="calendar-outline"
          onPress={() => navigation.navigate('NewBooking', { cancelledVisit: visit })}
        />
      )}
      {visit.status !== 'cancelled' && canEditVisit(user, visit) && (
        <MenuRow
          title="Edit visit"
          icon="create-outline"
          onPress={() => navigation.navigate('EditVisit', { visit })}
        />
      )}
      {canCorrectVisit(user, visit) && !visit.isPending && (
        <MenuRow
          title="Correct times, vehicle or fee"
          icon="time-outline"
          tone="amber"
          onPress={() => navigation.navigate('CorrectVisit', { visit })}
        />
      )}
      {visit.recurringPassId && (
        <MenuRow
          title="Multi-day pass"
          icon="calendar-outline"
          tone="violet"
          onPress={() =>
            navigation.navigate('RecurringPassDetail', { passId: visit.recurringPassId })
          }
        />
      )}
      {!visit.isPending && (
        <MenuRow
          title="Visitor and earlier visits"
          icon="person-outline"
          tone="violet"
          onPress={() => navigation.navigate('VisitorDetail', { visitorId: visit.visitorId })}
        />
      )}
      {canTransitionVisit(visit, 'cancelled') && (
        <MenuRow
          title="Cancel booking"
          icon="close-circle-outline"
          tone="amber"
          isCommand
          onPress={cancelBooking}
        />
      )}
      {canDeleteVisit(user, visit) && <DeleteRow recordName="visit" onDelete={deleteVisit} />}
    </Panel>
  );
}
