import { createTextFields } from './textFields.js';
import { isValidPlate, normalizePlate, VEHICLE_TYPES } from './vehicles.js';

const BOOKING_CODE_PATTERN = /^[\p{L}\p{Nd}][\p{L}\p{Nd} ./_-]{0,38}[\p{L}\p{Nd}]$/u;

export const BOOKING_CODE_REQUIRED_MESSAGE = 'Enter the booking code';
export const CONTACT_REQUIRED_MESSAGE = 'Enter a phone number or an email';

export function hasContact(visitor) {
  return Boolean(visitor.phone || visitor.email);
}

/**
 * Returns the zod schemas of a visitor and a visit, for the app's forms and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createVisitFields(z) {
  const text = createTextFields(z);

  return {
    visitorShape: {
      fullName: text.requireLine("Enter the visitor's name"),
      phone: text.optionalPhone,
      email: text.optionalEmail,
      company: text.optionalLine,
    },
    visitShape: {
      hostName: text.requireLine('Enter the host'),
      purpose: text.requireLine('Enter the purpose'),
      destination: text.requireLine('Enter the destination'),
      vehicle: z
        .object({
          plate: z
            .string('Enter the plate')
            .overwrite(normalizePlate)
            .refine(isValidPlate, 'Use 2 to 10 letters, digits, spaces or hyphens'),
          type: z.enum(VEHICLE_TYPES, 'Choose a vehicle type'),
          colour: text.optionalLine,
        })
        .nullish(),
    },
    gateNote: text.optionalLine,
    bookingCode: text.makeOptional(
      text.line.refine(
        (code) => !code || BOOKING_CODE_PATTERN.test(code),
        'Use 2 to 40 letters or digits; hyphens may separate them'
      )
    ),
  };
}
