import { buildText } from './buildText.js';
import { roomFields, roomSections } from './handoverRooms.js';

const IS_MOVE_OUT = { fieldId: 'handoverType', op: 'eq', value: 'moveOut' };

const partyFields = [
  {
    id: 'address',
    type: 'address',
    label: buildText('Address', 'Adresse', 'Adresse', 'Indirizzo'),
    required: true,
  },
  {
    id: 'flat',
    type: 'text',
    label: buildText(
      'Flat and storey',
      'Wohnung und Stockwerk',
      'Appartement et étage',
      'Appartamento e piano',
    ),
  },
  {
    id: 'tenantName',
    type: 'text',
    label: buildText('Tenant', 'Mieterschaft', 'Locataire', 'Inquilino/a'),
    required: true,
  },
  {
    id: 'handoverDate',
    type: 'date',
    label: buildText(
      'Date of handover',
      'Übergabedatum',
      'Date de l’état des lieux',
      'Data della consegna',
    ),
    required: true,
  },
  {
    id: 'handoverType',
    type: 'reflist',
    listId: 'handover-types',
    label: buildText(
      'Type of handover',
      'Art der Übergabe',
      'Type d’état des lieux',
      'Tipo di consegna',
    ),
    required: true,
  },
  {
    id: 'moveInReport',
    type: 'link',
    linkedFormId: 'flat-handover',
    label: buildText(
      'Move-in report',
      'Einzugsprotokoll',
      'État des lieux d’entrée',
      'Verbale d’entrata',
    ),
    condition: IS_MOVE_OUT,
  },
  {
    id: 'depositIban',
    type: 'iban',
    label: buildText(
      'IBAN for the deposit',
      'IBAN für die Mietkaution',
      'IBAN pour la garantie de loyer',
      'IBAN per il deposito di garanzia',
    ),
    condition: IS_MOVE_OUT,
  },
  {
    id: 'cleaningCompany',
    type: 'company',
    label: buildText(
      'Cleaning company',
      'Reinigungsfirma',
      'Entreprise de nettoyage',
      'Impresa di pulizia',
    ),
    condition: IS_MOVE_OUT,
  },
];

const metersTable = {
  id: 'meters',
  type: 'table',
  label: buildText(
    'Meter readings',
    'Zählerstände',
    'Relevés des compteurs',
    'Letture dei contatori',
  ),
  columns: [
    {
      id: 'meterType',
      type: 'reflist',
      listId: 'meter-types',
      label: buildText('Meter', 'Zähler', 'Compteur', 'Contatore'),
      required: true,
    },
    {
      id: 'meterNumber',
      type: 'text',
      label: buildText(
        'Meter number',
        'Zählernummer',
        'Numéro du compteur',
        'Numero del contatore',
      ),
    },
    {
      id: 'reading',
      type: 'number',
      label: buildText('Reading', 'Zählerstand', 'Index', 'Lettura'),
      minValue: 0,
      required: true,
    },
    {
      id: 'meterPhoto',
      type: 'photo',
      label: buildText(
        'Photo of the meter',
        'Foto des Zählers',
        'Photo du compteur',
        'Foto del contatore',
      ),
      maxCount: 1,
    },
  ],
};

const keysTable = {
  id: 'keys',
  type: 'table',
  label: buildText('Keys handed over', 'Übergebene Schlüssel', 'Clés remises', 'Chiavi consegnate'),
  columns: [
    {
      id: 'keyType',
      type: 'reflist',
      listId: 'key-types',
      label: buildText('Key', 'Schlüssel', 'Clé', 'Chiave'),
      required: true,
    },
    {
      id: 'keyCount',
      type: 'number',
      label: buildText('Quantity', 'Anzahl', 'Nombre', 'Quantità'),
      minValue: 0,
      maxValue: 50,
      required: true,
    },
    {
      id: 'keyNumber',
      type: 'text',
      label: buildText('Key number', 'Schlüsselnummer', 'Numéro de la clé', 'Numero della chiave'),
    },
  ],
};

const closingFields = [
  {
    id: 'remarks',
    type: 'text',
    label: buildText(
      'Remarks and agreements',
      'Bemerkungen und Vereinbarungen',
      'Remarques et accords',
      'Osservazioni e accordi',
    ),
    isMultiline: true,
  },
  {
    id: 'internalNote',
    type: 'text',
    label: buildText('Internal note', 'Interne Notiz', 'Note interne', 'Nota interna'),
    isMultiline: true,
    isSessionHostOnly: true,
  },
  {
    id: 'tenantSignature',
    type: 'signature',
    label: buildText(
      'Tenant’s signature',
      'Unterschrift Mieterschaft',
      'Signature du locataire',
      'Firma dell’inquilino/a',
    ),
    required: true,
  },
  {
    id: 'managerSignature',
    type: 'signature',
    label: buildText(
      'Property manager’s signature',
      'Unterschrift Verwaltung',
      'Signature de la gérance',
      'Firma dell’amministrazione',
    ),
    required: true,
  },
];

export const flatHandoverForm = {
  id: 'flat-handover',
  version: 1,
  title: buildText('Flat handover', 'Abnahmeprotokoll', 'État des lieux', 'Verbale di consegna'),
  isPublic: false,
  titleFieldId: 'address',
  responseVisibleToRoles: ['manager'],
  sections: [
    {
      id: 'parties',
      title: buildText('Parties', 'Parteien', 'Parties', 'Parti'),
      firstFieldId: 'address',
    },
    ...roomSections,
    {
      id: 'metersAndKeys',
      title: buildText(
        'Meters and keys',
        'Zähler und Schlüssel',
        'Compteurs et clés',
        'Contatori e chiavi',
      ),
      firstFieldId: 'meters',
    },
    {
      id: 'signatures',
      title: buildText('Signatures', 'Unterschriften', 'Signatures', 'Firme'),
      firstFieldId: 'remarks',
    },
  ],
  fields: [...partyFields, ...roomFields, metersTable, keysTable, ...closingFields],
};
