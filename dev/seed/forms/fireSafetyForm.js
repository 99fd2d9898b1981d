import { buildText } from './buildText.js';
import { equipmentFields, escapeRouteFields } from './fireSafetyChecks.js';

const buildingFields = [
  {
    id: 'address',
    type: 'address',
    label: buildText('Address', 'Adresse', 'Adresse', 'Indirizzo'),
    required: true,
  },
  {
    id: 'owner',
    type: 'company',
    label: buildText(
      'Owner or operator',
      'Eigentümerschaft oder Betrieb',
      'Propriétaire ou exploitant',
      'Proprietario o gestore',
    ),
  },
  {
    id: 'subsidyIban',
    type: 'iban',
    label: buildText(
      'IBAN for subsidies',
      'IBAN für Beiträge',
      'IBAN pour les subsides',
      'IBAN per i sussidi',
    ),
  },
  {
    id: 'buildingUse',
    type: 'reflist',
    listId: 'building-uses',
    label: buildText('Use', 'Nutzung', 'Affectation', 'Destinazione d’uso'),
    required: true,
  },
  {
    id: 'inspectionDate',
    type: 'date',
    label: buildText(
      'Date of inspection',
      'Kontrolldatum',
      'Date du contrôle',
      'Data del controllo',
    ),
    required: true,
  },
  {
    id: 'previousInspection',
    type: 'link',
    linkedFormId: 'fire-safety',
    label: buildText(
      'Previous inspection',
      'Letzte Kontrolle',
      'Contrôle précédent',
      'Controllo precedente',
    ),
  },
];

const extinguishersTable = {
  id: 'extinguishers',
  type: 'table',
  label: buildText(
    'Fire extinguishers',
    'Handfeuerlöscher',
    'Extincteurs portatifs',
    'Estintori portatili',
  ),
  columns: [
    {
      id: 'extinguisherLocation',
      type: 'text',
      label: buildText('Location', 'Standort', 'Emplacement', 'Ubicazione'),
      required: true,
    },
    {
      id: 'agent',
      type: 'reflist',
      listId: 'extinguishing-agents',
      label: buildText('Agent', 'Löschmittel', 'Agent extincteur', 'Agente estinguente'),
    },
    {
      id: 'lastService',
      type: 'date',
      label: buildText(
        'Last service',
        'Letzte Wartung',
        'Dernier entretien',
        'Ultima manutenzione',
      ),
    },
    {
      id: 'extinguisherCondition',
      type: 'reflist',
      listId: 'compliance',
      label: buildText('Condition', 'Zustand', 'État', 'Stato'),
      required: true,
    },
  ],
};

const IS_CONTRACTOR_NAMED = { fieldId: 'contractor', op: 'filled' };

const measuresTable = {
  id: 'measures',
  type: 'table',
  label: buildText(
    'Remedial work',
    'Mängelbehebung',
    'Mises en conformité',
    'Interventi di adeguamento',
  ),
  columns: [
    {
      id: 'measure',
      type: 'text',
      label: buildText('Measure', 'Massnahme', 'Mesure', 'Misura'),
      required: true,
    },
    {
      id: 'deadline',
      type: 'date',
      label: buildText('Deadline', 'Frist', 'Délai', 'Termine'),
      required: true,
    },
    {
      id: 'instructions',
      type: 'voice',
      label: buildText(
        'Spoken instructions',
        'Mündliche Anweisung',
        'Consignes vocales',
        'Istruzioni vocali',
      ),
      maxCount: 1,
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
    },
    {
      id: 'contractor',
      type: 'company',
      label: buildText('Contractor', 'Unternehmer', 'Entreprise', 'Impresa'),
    },
    {
      id: 'contractorAddress',
      type: 'address',
      label: buildText(
        'Contractor’s address',
        'Adresse des Unternehmers',
        'Adresse de l’entreprise',
        'Indirizzo dell’impresa',
      ),
      condition: IS_CONTRACTOR_NAMED,
    },
    {
      id: 'contractorIban',
      type: 'iban',
      label: buildText(
        'Contractor’s IBAN',
        'IBAN des Unternehmers',
        'IBAN de l’entreprise',
        'IBAN dell’impresa',
      ),
      condition: IS_CONTRACTOR_NAMED,
    },
  ],
};

const signatureField = {
  id: 'signature',
  type: 'signature',
  label: buildText(
    'Inspector’s signature',
    'Unterschrift Kontrollperson',
    'Signature de l’inspecteur',
    'Firma dell’ispettore',
  ),
  required: true,
};

export const fireSafetyForm = {
  id: 'fire-safety',
  version: 1,
  title: buildText(
    'Fire safety inspection',
    'Brandschutzkontrolle',
    'Contrôle de protection incendie',
    'Controllo antincendio',
  ),
  isPublic: false,
  titleFieldId: 'address',
  responseVisibleToRoles: ['manager'],
  sections: [
    {
      id: 'building',
      title: buildText('Building', 'Gebäude', 'Bâtiment', 'Edificio'),
      firstFieldId: 'address',
    },
    {
      id: 'escape',
      title: buildText('Escape routes', 'Fluchtwege', 'Voies d’évacuation', 'Vie di fuga'),
      firstFieldId: 'escapeRoutes',
    },
    {
      id: 'equipment',
      title: buildText('Equipment', 'Einrichtungen', 'Équipements', 'Impianti'),
      firstFieldId: 'fireAlarm',
    },
    {
      id: 'result',
      title: buildText('Result', 'Ergebnis', 'Résultat', 'Esito'),
      firstFieldId: 'measures',
    },
  ],
  fields: [
    ...buildingFields,
    ...escapeRouteFields,
    ...equipmentFields,
    extinguishersTable,
    measuresTable,
    signatureField,
  ],
};
