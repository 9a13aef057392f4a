import { normalizeSearchText } from '@gatebook/domain/search';
import { compactPlate, VEHICLE_TYPES } from '@gatebook/domain/vehicles';
import { createVisitFields } from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { visitorSchema } from '../../visitors/schemas.js';
import { visitSchema } from '../../visits/schemas.js';
import { RowReader } from '../RowReader.js';
import { readEmail, readPhone } from './contacts.js';
import {
  hasNameFields,
  buildNameMatchKey,
  parseMailbox,
  parseName,
  readFullName,
  splitNameList,
} from './names.js';

const VEHICLE_TYPE_SYNONYMS = new Map([
  ['motorbike', 'motorcycle'],
  ['scooter', 'motorcycle'],
  ['lorry', 'truck'],
  ['hgv', 'truck'],
  ['sedan', 'car'],
  ['suv', 'car'],
]);

// What people answer when a form asks for their plate.
const NO_PLATE_PATTERN = /^(yes|no( car| vehicle)?|not (driving|sure|applicable)|on foot|taxi)$/i;

const PERSONAL_FIELDS = ['firstName', 'lastName', 'phone', 'email', 'plate', 'bookingCode'];

const { visitorShape, visitShape, gateNote: gateNoteSchema } = createVisitFields(z);
const plateSchema = visitShape.vehicle.unwrap().unwrap().shape.plate;

export const visitDetailsSchema = visitSchema
  .pick({
    hostName: true,
    hostId: true,
    purpose: true,
    destination: true,
    vehicle: true,
    gateNote: true,
  })
  .partial({ hostId: true, gateNote: true })
  .extend({
    visitor: visitorSchema.pick({ fullName: true, phone: true, email: true, company: true }),
  });

function readVehicle(reader) {
  const [plate, typeText] = [
    reader.getOptionalText('plate'),
    reader.getOptionalText('vehicleType'),
  ];
  if (!plate || NO_PLATE_PATTERN.test(plate)) {
    if (typeText) reader.addWarning('No plate, so the vehicle is left out');
    return null;
  }
  if (!typeText) reader.addWarning('No vehicle type, so it is saved as Other');
  const typeName = normalizeSearchText(typeText || 'other');
  const type = VEHICLE_TYPE_SYNONYMS.get(typeName) ?? typeName;
  if (!VEHICLE_TYPES.includes(type)) {
    reader.rejectValue('vehicleType', `Use one of ${VEHICLE_TYPES.join(', ')}`);
  }
  return {
    plate: reader.parseField('plate', plateSchema, compactPlate(plate)),
    type,
    colour: null,
  };
}

/** Returns the host's `name` and `email` as the row gives them, and the site's `host` if found. */
function lookUpHost(reader, hostDirectory) {
  const joinedName = `${reader.getText('hostFirstName')} ${reader.getText('hostLastName')}`.trim();
  const { name, email: mailboxEmail } = parseMailbox(reader.getText('hostName') || joinedName);
  const email = mailboxEmail || reader.getOptionalText('hostEmail');
  return { name, email, host: hostDirectory.findHost({ name, email }) };
}

/**
 * Returns the values of each visitor whom the name cell lists, without the host, whom a calendar
 * lists among the attendees. A row with a detail that belongs to only one of them is not split.
 */
export function splitVisitors(values, { hostDirectory }) {
  const reader = new RowReader(values);
  const names = splitNameList(reader.getMultilineText('fullName'));
  if (names.length === 1 || PERSONAL_FIELDS.some((field) => reader.getOptionalText(field))) {
    return [values];
  }
  const { name, email, host } = lookUpHost(reader, hostDirectory);
  const hostKeys = [name, email, host?.fullName, host?.email]
    .filter(Boolean)
    .map(buildNameMatchKey);
  const isHost = (text) =>
    Object.values(parseMailbox(text)).some(
      (part) => part && hostKeys.includes(buildNameMatchKey(part))
    );
  const visitorNames = names.filter((text) => !isHost(text));
  return visitorNames.length > 0
    ? visitorNames.map((fullName) => ({ ...values, fullName }))
    : [values];
}

/** Reads the fields that a booking and a multi-day pass share. */
export function readVisitDetails(reader, { hostDirectory }) {
  const { name, email, host } = lookUpHost(reader, hostDirectory);
  if (email && !name && !host)
    reader.addWarning('No host has this email, so it is saved as the host');
  const destination = reader.getText('destination') || host?.destination || '';
  const gateNote = reader.parseOptionalField('gateNote', gateNoteSchema);
  return {
    visitor: {
      fullName: readFullName(reader, visitorShape.fullName),
      phone: readPhone(reader),
      email: readEmail(reader),
      company: reader.parseOptionalField('company', visitorShape.company),
    },
    hostName: parseName(reader, 'hostName', visitShape.hostName, name || host?.fullName || email),
    ...(host && { hostId: host.id }),
    purpose: reader.parseField('purpose', visitShape.purpose),
    destination: reader.parseField('destination', visitShape.destination, destination),
    vehicle: readVehicle(reader),
    ...(gateNote && { gateNote }),
  };
}

/** Whether the file gives each required field of `readVisitDetails`. */
export function checkVisitFields(fields, rows, { hostDirectory }) {
  const hasHostDestination = (reader) => lookUpHost(reader, hostDirectory).host?.destination;
  return {
    fullName: hasNameFields(fields),
    hostName: ['hostName', 'hostLastName', 'hostEmail'].some((field) => fields.has(field)),
    purpose: fields.has('purpose'),
    destination: fields.has('destination') || rows.every(hasHostDestination),
  };
}
