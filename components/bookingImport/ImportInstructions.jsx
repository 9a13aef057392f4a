import { IMPORT_TEMPLATE } from '@gatebook/domain/bookingImport';

import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteTime } from '../../hooks/useSiteTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';

const TEMPLATE_FILE = {
  fileName: 'gatebook-bookings.csv',
  mimeType: 'text/csv',
  text: IMPORT_TEMPLATE,
};

export default function ImportInstructions() {
  const { sharing } = useServices();
  const { today } = useSiteTime();
  const [shareTemplate] = useCommand(() => sharing.shareTextFile(TEMPLATE_FILE));

  return (
    <>
      <Card>
        <AppText variant="title">Book a list of visitors from a spreadsheet</AppText>
        <AppText variant="secondary">
          Save it as CSV UTF-8, with the columns Name, Host, Purpose, Destination, Date and Time.
        </AppText>
        <AppText variant="secondary">
          Phone, Email, Company, Plate, Vehicle type and Booking code are optional.
        </AppText>
        <AppText variant="secondary">
          Write dates like {today} and times like 14:30, in the local time at this site. You see
          every booking before it is saved.
        </AppText>
      </Card>
      <Panel>
        <MenuRow
          title="Get the template"
          hint="A CSV file with these columns"
          icon="share-outline"
          isCommand
          onPress={shareTemplate}
        />
      </Panel>
    </>
  );
}
