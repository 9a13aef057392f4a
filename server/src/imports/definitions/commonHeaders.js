// `normalizeHeader` also accepts "Guest" for "Visitor", "No." for "Number", and any punctuation.

/** Splits a list of headers that commas separate. */
export function listHeaders(text) {
  return text.split(/,\s+/);
}

/** Puts "Visitor name" before "Name", which beside it can be whoever filled in a form. */
function addHeaderPrefixes(prefixes, headersByField) {
  const addPrefixes = (headers) =>
    [...prefixes, ''].flatMap((prefix) => headers.map((header) => `${prefix} ${header}`));
  return Object.fromEntries(
    Object.entries(headersByField).map(([field, headers]) => [field, addPrefixes(headers)])
  );
}

/** @param {string[]} nouns What the file can call a person, as in "Employee" and "Employee email". */
export function buildPersonHeaders(nouns) {
  const headers = addHeaderPrefixes(nouns, {
    fullName:
      listHeaders(`Full name, Name, Names, Display name, Name and surname, First and last name,
      Last name first name`),
    firstName: listHeaders(`First name, First names, Given name, Given names, Forename, Forenames,
      Christian name, Fname, First`),
    middleName: ['Middle name'],
    lastName: listHeaders('Last name, Surname, Family name, Lname, Last'),
    phone: listHeaders(`Phone, Phone number, Mobile, Mobile number, Mobile phone, Cell, Cell phone,
      Work phone, Business phone, Office phone, Telephone, Telephone number, Tel, Tel number,
      Contact number, Phone 1 value`),
    email: listHeaders(`Email, Email address, Work email, Business email, Primary email, Mail,
      Email 1 value, User principal name`),
  });
  const qualifiedNames = nouns.map((noun) => `Name of ${noun}`);
  return { ...headers, fullName: [...qualifiedNames, ...headers.fullName, ...nouns] };
}

const STATUS_PREFIXES =
  listHeaders(`Booking, Visit, Visitor, Invite, Invitation, Appointment, Meeting,
  Event, Registration, Response, RSVP, Approval, Pass, Account, User, Employee, Staff, Employment`);

export const STATUS_HEADERS = {
  ...addHeaderPrefixes(STATUS_PREFIXES, { status: ['Status', 'RSVP'] }),
  isCancelled: listHeaders('Cancelled, Canceled, Is cancelled, Is canceled'),
  isActive: listHeaders('Active, Is active, Enabled, Account enabled'),
};

/** The further fields of a staff directory or an HR list. */
export const DIRECTORY_HEADERS = {
  // `resolveColumns` matches it by the headers of `phone`.
  otherPhone: [],
  ...STATUS_HEADERS,
  isBlocked: listHeaders('Blocked, Block credential, Suspended, Disabled, Inactive, Terminated'),
  leavingDate: listHeaders('Leaving date, Termination date, Date of leaving, Date left, Exit date'),
};

export const EMPLOYED_STATUSES = [
  'employed',
  'fulltime',
  'parttime',
  'permanent',
  'temporary',
  'casual',
  'contract',
  'contractor',
  'intern',
  'probation',
];

export const PLATE_HEADERS = listHeaders(`Plate, Plate number, Number plate, Licence plate,
  Licence plate number, Vehicle plate, Car plate, Vehicle registration, Car registration,
  Vehicle reg, Car reg, Vehicle number`);

export const DESTINATION_HEADERS = listHeaders(`Destination, Meeting room, Room, Room number,
  Work area, Office, Office location, Unit, Unit number, Location, Location name, Floor`);

export const LAST_DATE_HEADERS = listHeaders(`Last day, Last date, End date, Valid until, Valid to,
  Valid through, Date to, To date, Expiry date, Expiration date, Expiry, Expires, Expires on,
  Expires at, Until, To, End`);

export const MERIDIEM_HEADERS = listHeaders('AM/PM, AM or PM, Meridiem');

export const VISIT_HEADERS = {
  ...buildPersonHeaders(listHeaders('Visitor, Visitors, Required attendees, Contractor, Worker')),
  ...addHeaderPrefixes(['Visitor'], {
    company: listHeaders('Company, Company name, Organisation, Organisation name, Employer'),
  }),
  hostName: listHeaders(`Host, Host name, Host full name, Meeting organiser, Organiser, Visiting,
    Person to visit, Person to meet, Person visited, Meeting with, Site contact, Sponsor,
    Who are you visiting`),
  hostFirstName: ['Host first name'],
  hostLastName: listHeaders('Host last name, Host surname'),
  hostEmail: listHeaders('Host email, Host email address, Organiser email'),
  purpose: listHeaders(`Purpose, Purpose of visit, Visit purpose, Reason, Reason for visit,
    Visit reason, Subject, Meeting title, Event name, Event type name, Scope of work, Visit type,
    Visitor type`),
  destination: DESTINATION_HEADERS,
  plate: PLATE_HEADERS,
  vehicleType: listHeaders('Vehicle type, Type of vehicle'),
  gateNote: listHeaders('Note for the gate, Gate note'),
};
