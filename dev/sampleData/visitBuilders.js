import { addMinutesToNow } from './time.js';

// Request bodies for sample data and tests.

export function buildWalkIn(site, fullName, fields) {
  return {
    siteId: site.id,
    status: 'on_site',
    visitor: { fullName, phone: '+60 12-555 0142' },
    hostName: 'Priya Nair',
    purpose: 'Delivery',
    destination: 'Lobby',
    ...fields,
  };
}

export function buildBooking(site, fullName, fields) {
  return buildWalkIn(site, fullName, {
    status: 'expected',
    scheduledAt: addMinutesToNow(0),
    ...fields,
  });
}

export function buildDelayedCheckIn(booking, checkIn = {}) {
  return { siteId: booking.siteId, booking, checkIn };
}

/** 15 minutes of grace, 20.00 an hour, and a daily cap of 100.00. */
export function buildCarParkingRule(site) {
  return {
    siteId: site.id,
    vehicleType: 'car',
    graceMinutes: 15,
    ratePerHourMinor: 2000,
    dailyCapMinor: 10000,
    currency: 'MYR',
  };
}

export const SAMPLE_CAR = { plate: 'WXY 4821', type: 'car', colour: 'White' };

/** The values of the Walk-in form, by field label. */
export const WALK_IN_FIELDS = {
  Name: 'Jonas Berg',
  Phone: '+46 70 555 0142',
  Host: 'Priya Nair',
  Purpose: 'Delivery',
  Destination: 'Lobby',
};
