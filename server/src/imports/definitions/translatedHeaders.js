import { listHeaders } from './commonHeaders.js';

// German, French and Spanish, in that order. "Name" and "Nom" can be a whole name or a last name.
const HEADERS_BY_FIELD = {
  fullName: `Vollständiger Name, Vor- und Nachname, Name Vorname, Anzeigename, Besucher,
    Erforderliche Teilnehmer, Nom complet, Nom et prénom, Nom prénom, Visiteur, Nom du visiteur,
    Participants obligatoires, Nom, Nombre completo, Nombre y apellidos, Visitante`,
  firstName: 'Vorname, Vornamen, Prénom, Prénoms, Nombre, Nombres',
  lastName: 'Nachname, Familienname, Nom de famille, Apellidos, Apellido',
  phone: `Telefon, Telefonnummer, Handy, Mobil, Mobiltelefon, Numéro de téléphone, Portable,
    Teléfono, Móvil, Celular`,
  email: 'E-Mail-Adresse, Adresse e-mail, Courriel, Correo electrónico, Correo',
  company: 'Firma, Unternehmen, Société, Entreprise, Empresa',
  hostName: `Gastgeber, Ansprechpartner, Organisator, Besprechungsplanung, Hôte, Personne visitée,
    Organisateur, Anfitrión, Persona visitada, Organizador`,
  purpose: 'Besuchsgrund, Zweck, Anlass, Grund, Betreff, Motif, Objet, Motivo, Asunto',
  destination: 'Raum, Büro, Ort, Salle, Bureau, Lieu, Emplacement, Destino, Sala, Oficina, Lugar',
  plate: 'Kennzeichen, Kfz-Kennzeichen, Immatriculation, Plaque, Matrícula, Placa',
  date: 'Besuchsdatum, Datum, Beginnt am, Date de visite, Fecha de visita, Fecha',
  time: "Ankunftszeit, Uhrzeit, Zeit, Beginnt um, Heure d'arrivée, Heure, Hora de llegada, Hora",
  dateTime: 'Ankunft, Beginn, Von, Arrivée, Début, Llegada, Inicio',
  isAllDay: 'Ganztägiges Ereignis, Journée entière, Todo el día',
  groupName: 'Gruppe, Groupe, Équipe, Grupo, Equipo',
  firstDate: 'Gültig von, Gültig ab, Von, Beginn, Date de début, Début, Du, Fecha de inicio, Desde',
  lastDate: `Gültig bis, Ablaufdatum, Bis, Ende, Date de fin, Fin, Jusqu'au, Au, Fecha de fin,
    Hasta`,
  weekdays: 'Wochentage, Tage, Jours, Días',
  arrivalTime: "Ankunftszeit, Uhrzeit, Heure d'arrivée, Hora de llegada",
  reason: 'Grund, Motif, Raison, Motivo',
  role: 'Rolle, Rol',
  employeeNumber: 'Personalnummer, Matricule, Número de empleado',
  leavingDate: 'Austrittsdatum, Austritt, Date de sortie, Fecha de baja',
  status: 'Statut, État, Estado',
  isCancelled: 'Storniert, Abgesagt, Annulé, Cancelado',
  isActive: 'Aktiv, Actif, Activo',
};

/** Appends the translations to the English headers of each field, which keep their priority. */
export function addTranslatedHeaders(headersByField) {
  return Object.fromEntries(
    Object.entries(headersByField).map(([field, headers]) => [
      field,
      field in HEADERS_BY_FIELD ? [...headers, ...listHeaders(HEADERS_BY_FIELD[field])] : headers,
    ])
  );
}
