import { CONTACT_REQUIRED_MESSAGE } from '@gatebook/domain/visitFields';

export const visitErrors = {
  contact_required: { status: 400, field: 'contact', message: CONTACT_REQUIRED_MESSAGE },
  already_on_site: { status: 409, message: 'Already on site' },
  visit_not_checked_in: { status: 409, message: 'This visitor has not checked in' },
  visit_completed: { status: 409, message: 'This visitor has already left' },
  visit_cancelled: { status: 409, message: 'This booking was cancelled' },
  visit_on_site: { status: 409, message: 'Check the visitor out first' },
  booking_code_in_use: {
    status: 409,
    field: 'bookingCode',
    message: 'Another booking uses this code',
    constraint: 'visits_booking_code_unique',
  },
};
