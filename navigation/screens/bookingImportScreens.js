import BookingImportScreen from '../../components/bookingImport/BookingImportScreen';

export const bookingImportScreens = [
  {
    name: 'BookingImport',
    component: BookingImportScreen,
    menu: {
      section: 'Records',
      title: 'Import bookings',
      hint: 'Book a list from a spreadsheet',
      icon: 'document-attach-outline',
      tone: 'green',
    },
  },
];
