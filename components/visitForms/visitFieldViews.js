import { formatVehicle } from '../../utils/labels';

export const VISIT_FIELD_VIEWS = {
  'visitor.fullName': { label: 'Name' },
  'visitor.phone': { label: 'Phone' },
  'visitor.email': { label: 'Email' },
  'visitor.company': { label: 'Company' },
  hostName: { label: 'Host', linkedPaths: ['hostId'] },
  purpose: { label: 'Purpose' },
  destination: { label: 'Destination' },
  vehicle: { label: 'Vehicle', format: formatVehicle },
  bookingCode: { label: 'Booking code' },
  gateNote: { label: 'Note for the gate' },
};
