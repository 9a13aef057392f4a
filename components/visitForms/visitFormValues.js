import { combineDateAndTime } from '../../utils/dates';

// Conversions between a visit and the values of its forms, in which every input is a string.

/** `contact` has no input of its own; it holds the error that phone and email share. */
export function getVisitorFormValues(visitor) {
  return {
    visitor: {
      fullName: visitor?.fullName ?? '',
      phone: visitor?.phone ?? '',
      email: visitor?.email ?? '',
      company: visitor?.company ?? '',
    },
    contact: '',
  };
}

export function getVehicleFormValues(vehicle) {
  return {
    plate: vehicle?.plate ?? '',
    type: vehicle?.type ?? 'car',
    colour: vehicle?.colour ?? '',
  };
}

export function getVisitFormValues(visit) {
  return {
    ...getVisitorFormValues(visit?.visitor),
    hostName: visit?.hostName ?? '',
    hostId: visit?.hostId ?? null,
    purpose: visit?.purpose ?? '',
    destination: visit?.destination ?? '',
    vehicle: getVehicleFormValues(visit?.vehicle),
  };
}

/** @param siteTime The result of useSiteTime. */
export function getBookingFormValues(visit, siteTime) {
  const scheduledAt = visit?.scheduledAt;
  return {
    ...getVisitFormValues(visit),
    date: scheduledAt ? siteTime.getDate(scheduledAt) : siteTime.today,
    time: scheduledAt ? siteTime.formatTime(scheduledAt) : '',
    bookingCode: visit?.bookingCode ?? '',
    gateNote: visit?.gateNote ?? '',
  };
}

export function getBookingFields({ date, time, ...fields }, timezone) {
  return { ...fields, scheduledAt: combineDateAndTime(date, time, timezone) };
}
