import { compactPlate } from '@gatebook/domain/vehicles';
import {
  BOOKING_CODE_REQUIRED_MESSAGE,
  CONTACT_REQUIRED_MESSAGE,
  createVisitFields,
  hasContact,
} from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';

const { visitorShape, visitShape, bookingCode, gateNote } = createVisitFields(z);

/** Returns null when `plate` and `colour` are blank. `type` always has a value. */
function parseVehicleInputs(vehicle) {
  if (!vehicle.plate.trim() && !vehicle.colour.trim()) return null;
  return { ...vehicle, plate: compactPlate(vehicle.plate) };
}

const vehicle = z.preprocess(parseVehicleInputs, visitShape.vehicle);

export const visitorFormSchema = z.object({ visitor: z.object(visitorShape) });

export const visitFormSchema = z.object({
  // `id` is set while an existing visitor is selected.
  visitor: z.object({ id: z.string().optional(), ...visitorShape }),
  selectedVisitor: z.unknown().optional(),
  ...visitShape,
  // `hostId` is set while a listed host is selected.
  hostId: z.string().nullable(),
  vehicle,
});

export const checkInFormSchema = z.object({ destination: visitShape.destination, vehicle });

export const walkInFormSchema = visitFormSchema.refine((values) => hasContact(values.visitor), {
  path: ['contact'],
  error: CONTACT_REQUIRED_MESSAGE,
  // Runs the refinement even when other fields are invalid, so that all errors are reported.
  when: () => true,
});

const bookingFormSchema = visitFormSchema.extend({
  bookingCode,
  gateNote,
  date: z.iso.date(),
  time: timeOfDaySchema,
});

const codedBookingFormSchema = bookingFormSchema.extend({
  bookingCode: bookingCode.refine(Boolean, BOOKING_CODE_REQUIRED_MESSAGE),
});

/** A booking that has a code can get another, but cannot lose it. */
export function createBookingFormSchema(timezone, { hasBookingCode = false } = {}) {
  const schema = hasBookingCode ? codedBookingFormSchema : bookingFormSchema;
  return schema.check(createSkippedTimeCheck(timezone, 'time'));
}
