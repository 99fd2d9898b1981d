import { buildText } from './buildText.js';

const IS_CALLBACK_REQUESTED = { fieldId: 'isCallbackRequested', op: 'eq', value: 'yes' };

export const damageReportForm = {
  id: 'damage-report',
  version: 1,
  title: buildText('Damage report', 'Schadenmeldung', 'Annonce de dégât', 'Notifica di danno'),
  isPublic: true,
  titleFieldId: 'location',
  responseVisibleToRoles: ['manager'],
  fields: [
    {
      id: 'location',
      type: 'text',
      label: buildText(
        'Where is the damage?',
        'Wo ist der Schaden?',
        'Où se trouve le dégât ?',
        'Dove si trova il danno?',
      ),
      hint: buildText(
        'Building, storey and room',
        'Gebäude, Stockwerk und Raum',
        'Immeuble, étage et local',
        'Stabile, piano e locale',
      ),
      required: true,
    },
    {
      id: 'description',
      type: 'text',
      label: buildText(
        'What happened?',
        'Was ist passiert?',
        'Que s’est-il passé ?',
        'Che cosa è successo?',
      ),
      isMultiline: true,
      required: true,
    },
    {
      id: 'damageType',
      type: 'reflist',
      listId: 'damage-types',
      label: buildText('Type of damage', 'Art des Schadens', 'Type de dégât', 'Tipo di danno'),
    },
    {
      id: 'photos',
      type: 'photo',
      label: buildText('Photos', 'Fotos', 'Photos', 'Foto'),
      maxCount: 6,
    },
    {
      id: 'address',
      type: 'address',
      label: buildText('Address', 'Adresse', 'Adresse', 'Indirizzo'),
    },
    {
      id: 'position',
      type: 'gps',
      label: buildText('Position', 'Standort', 'Position', 'Posizione'),
    },
    {
      id: 'isCallbackRequested',
      type: 'reflist',
      listId: 'yes-no',
      label: buildText(
        'Should we call you back?',
        'Wünschen Sie einen Rückruf?',
        'Souhaitez-vous un appel de notre part ?',
        'Desidera una nostra telefonata?',
      ),
    },
    {
      id: 'contactName',
      type: 'text',
      label: buildText('Your name', 'Ihr Name', 'Votre nom', 'Il Suo nome'),
      condition: IS_CALLBACK_REQUESTED,
    },
    {
      id: 'contactPhone',
      type: 'text',
      label: buildText(
        'Your phone number',
        'Ihre Telefonnummer',
        'Votre numéro de téléphone',
        'Il Suo numero di telefono',
      ),
      required: true,
      condition: IS_CALLBACK_REQUESTED,
    },
  ],
};
