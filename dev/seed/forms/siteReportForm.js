import { buildText } from './buildText.js';

const HAS_INCIDENT = { fieldId: 'hasIncident', op: 'eq', value: 'yes' };

const siteFields = [
  {
    id: 'siteName',
    type: 'text',
    label: buildText('Site', 'Baustelle', 'Chantier', 'Cantiere'),
    required: true,
  },
  {
    id: 'reportDate',
    type: 'date',
    label: buildText('Date', 'Datum', 'Date', 'Data'),
    required: true,
  },
  {
    id: 'weather',
    type: 'reflist',
    listId: 'weather',
    label: buildText('Weather', 'Wetter', 'Météo', 'Meteo'),
  },
  {
    id: 'temperature',
    type: 'number',
    label: buildText('Temperature', 'Temperatur', 'Température', 'Temperatura'),
    unit: '°C',
    minValue: -40,
    maxValue: 50,
  },
  {
    id: 'position',
    type: 'gps',
    label: buildText('Position', 'Standort', 'Position', 'Posizione'),
  },
];

const crewsTable = {
  id: 'crews',
  type: 'table',
  label: buildText(
    'Contractors on site',
    'Anwesende Unternehmer',
    'Entreprises présentes',
    'Imprese presenti',
  ),
  columns: [
    {
      id: 'contractor',
      type: 'company',
      label: buildText('Contractor', 'Unternehmer', 'Entreprise', 'Impresa'),
      required: true,
    },
    {
      id: 'trade',
      type: 'reflist',
      listId: 'trades',
      label: buildText('Trade', 'Arbeitsgattung (BKP)', 'Corps de métier (CFC)', 'Categoria (CCC)'),
    },
    {
      id: 'workerCount',
      type: 'number',
      label: buildText('Workers', 'Personen', 'Effectif', 'Operai'),
      minValue: 1,
      required: true,
    },
    {
      id: 'dayworkHours',
      type: 'number',
      label: buildText('Daywork', 'Regiestunden', 'Heures de régie', 'Ore a regia'),
      unit: 'h',
      minValue: 0,
    },
    {
      id: 'foremanSignature',
      type: 'signature',
      label: buildText(
        'Foreman’s signature',
        'Visum Polier',
        'Visa du contremaître',
        'Visto del capocantiere',
      ),
      condition: { fieldId: 'dayworkHours', op: 'filled' },
    },
  ],
};

const measurementsTable = {
  id: 'measurements',
  type: 'table',
  label: buildText('Measurements', 'Ausmass', 'Métrés', 'Misurazioni'),
  columns: [
    {
      id: 'workItem',
      type: 'text',
      label: buildText('Item', 'Position', 'Article', 'Voce'),
      required: true,
    },
    {
      id: 'measuredArea',
      type: 'area',
      label: buildText('Area', 'Fläche', 'Surface', 'Superficie'),
    },
    {
      id: 'referencePoint',
      type: 'gps',
      label: buildText('Reference point', 'Fixpunkt', 'Point de repère', 'Punto di riferimento'),
    },
    {
      id: 'measurementVideo',
      type: 'video',
      label: buildText('Video', 'Video', 'Vidéo', 'Video'),
      maxCount: 1,
    },
  ],
};

const workFields = [
  {
    id: 'workDone',
    type: 'text',
    label: buildText(
      'Work carried out',
      'Ausgeführte Arbeiten',
      'Travaux exécutés',
      'Lavori eseguiti',
    ),
    isMultiline: true,
    required: true,
  },
  crewsTable,
  {
    id: 'workArea',
    type: 'area',
    label: buildText('Work area', 'Arbeitsbereich', 'Zone de travail', 'Area di lavoro'),
  },
  measurementsTable,
  {
    id: 'photos',
    type: 'photo',
    label: buildText(
      'Progress photos',
      'Fotos Baufortschritt',
      'Photos de l’avancement',
      'Foto dell’avanzamento',
    ),
    maxCount: 40,
  },
  {
    id: 'video',
    type: 'video',
    label: buildText('Video tour', 'Video-Rundgang', 'Visite en vidéo', 'Video del sopralluogo'),
    maxCount: 2,
  },
  {
    id: 'voiceNote',
    type: 'voice',
    label: buildText('Voice note', 'Sprachnotiz', 'Note vocale', 'Nota vocale'),
    maxCount: 3,
  },
];

const closingFields = [
  {
    id: 'hasIncident',
    type: 'reflist',
    listId: 'yes-no',
    label: buildText(
      'Any incident or delay?',
      'Besondere Vorkommnisse?',
      'Incident ou retard ?',
      'Incidenti o ritardi?',
    ),
  },
  {
    id: 'incidentDescription',
    type: 'text',
    label: buildText(
      'Describe the incident',
      'Beschreibung des Vorfalls',
      'Description de l’incident',
      'Descrizione dell’incidente',
    ),
    isMultiline: true,
    required: true,
    condition: HAS_INCIDENT,
  },
  {
    id: 'incidentCost',
    type: 'number',
    label: buildText('Estimated cost', 'Geschätzte Kosten', 'Coût estimé', 'Costo stimato'),
    unit: 'CHF',
    minValue: 0,
    condition: HAS_INCIDENT,
  },
  {
    id: 'costBearer',
    type: 'text',
    label: buildText(
      'Cost borne by',
      'Kosten zulasten von',
      'Frais à la charge de',
      'Costi a carico di',
    ),
    required: true,
    condition: { fieldId: 'incidentCost', op: 'filled' },
  },
  {
    id: 'damageReport',
    type: 'link',
    linkedFormId: 'damage-report',
    label: buildText(
      'Related damage report',
      'Zugehörige Schadenmeldung',
      'Annonce de dégât liée',
      'Notifica di danno collegata',
    ),
    condition: HAS_INCIDENT,
  },
  {
    id: 'signature',
    type: 'signature',
    label: buildText(
      'Site manager’s signature',
      'Unterschrift Bauleitung',
      'Signature de la direction des travaux',
      'Firma della direzione lavori',
    ),
  },
];

export const siteReportForm = {
  id: 'site-report',
  version: 1,
  title: buildText(
    'Daily site report',
    'Tagesrapport',
    'Rapport journalier',
    'Rapporto giornaliero',
  ),
  isPublic: false,
  titleFieldId: 'siteName',
  responseVisibleToRoles: ['manager'],
  sections: [
    {
      id: 'general',
      title: buildText('General', 'Allgemein', 'Général', 'Generale'),
      firstFieldId: 'siteName',
    },
    {
      id: 'work',
      title: buildText('Work', 'Arbeiten', 'Travaux', 'Lavori'),
      firstFieldId: 'workDone',
    },
    {
      id: 'closing',
      title: buildText('End of day', 'Abschluss', 'Clôture', 'Chiusura'),
      firstFieldId: 'hasIncident',
    },
  ],
  fields: [...siteFields, ...workFields, ...closingFields],
};
