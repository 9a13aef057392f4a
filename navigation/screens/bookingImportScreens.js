import BookingImportScreen from '../../components/bookingImport/BookingImportScreen';

export const bookingImportScreens = [{ name: 'BookingImport', component: BookingImportScreen }];
