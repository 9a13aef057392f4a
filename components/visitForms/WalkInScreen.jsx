import VisitFields from './VisitFields';
import { useArrivalForm } from './useArrivalForm';
import { useNewVisit } from './useNewVisit';
import { walkInFormSchema } from './visitFormSchemas';
import { getVisitFormValues } from './visitFormValues';
import { useStores } from '../../contexts/storesContext';
import FormScreen from '../common/FormScreen';
import WatchlistScreening from '../watchlist/WatchlistScreening';

/** `route.params.visitor` prefills the form. */
export default function WalkInScreen({ route }) {
  const { clock } = useStores();
  const { initialVisit, getVisitorId, createVisit } = useNewVisit();
  const { form, screening } = useArrivalForm({
    schema: walkInFormSchema,
    defaultValues: getVisitFormValues(initialVisit ?? { visitor: route.params?.visitor }),
    earlierAdmission: initialVisit?.watchlistAdmission,
    getArrival: ({ visitor, vehicle }) => ({
      visitor: { ...visitor, id: getVisitorId(visitor) },
      vehicle,
    }),
    submitCheckIn(values) {
      const checkInAt = initialVisit?.checkInAt ?? clock.getTimestamp();
      return createVisit({ ...values, status: 'on_site', checkInAt });
    },
  });

  return (
    <FormScreen title="Walk-in" form={form} submitLabel="Check in">
      <WatchlistScreening screening={screening} />
      <VisitFields />
    </FormScreen>
  );
}
