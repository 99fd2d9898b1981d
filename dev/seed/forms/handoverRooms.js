import { buildText } from './buildText.js';

const FIXTURE_LABELS = {
  floor: buildText('Floor', 'Boden', 'Sol', 'Pavimento'),
  walls: buildText('Walls', 'Wände', 'Murs', 'Pareti'),
  ceiling: buildText('Ceiling', 'Decke', 'Plafond', 'Soffitto'),
  doors: buildText(
    'Doors and locks',
    'Türen und Schlösser',
    'Portes et serrures',
    'Porte e serrature',
  ),
  windows: buildText('Windows', 'Fenster', 'Fenêtres', 'Finestre'),
  blinds: buildText('Blinds', 'Storen', 'Stores', 'Tapparelle'),
  sockets: buildText(
    'Switches and sockets',
    'Schalter und Steckdosen',
    'Interrupteurs et prises',
    'Interruttori e prese',
  ),
  wardrobe: buildText('Fitted wardrobe', 'Einbauschrank', 'Armoire murale', 'Armadio a muro'),
  intercom: buildText('Intercom', 'Gegensprechanlage', 'Interphone', 'Citofono'),
  worktop: buildText('Worktop', 'Abdeckung', 'Plan de travail', 'Piano di lavoro'),
  cupboards: buildText('Cupboards', 'Schränke', 'Armoires', 'Armadi'),
  cooker: buildText(
    'Hob and oven',
    'Kochfeld und Backofen',
    'Plaques et four',
    'Piano cottura e forno',
  ),
  hood: buildText('Extractor hood', 'Dampfabzug', 'Hotte', 'Cappa'),
  fridge: buildText('Fridge', 'Kühlschrank', 'Réfrigérateur', 'Frigorifero'),
  dishwasher: buildText('Dishwasher', 'Geschirrspüler', 'Lave-vaisselle', 'Lavastoviglie'),
  bath: buildText(
    'Bath and shower',
    'Badewanne und Dusche',
    'Baignoire et douche',
    'Vasca e doccia',
  ),
  basin: buildText('Washbasin', 'Lavabo', 'Lavabo', 'Lavabo'),
  toilet: buildText('Toilet', 'WC', 'WC', 'WC'),
  mirror: buildText(
    'Mirror cabinet',
    'Spiegelschrank',
    'Armoire de toilette',
    'Armadietto a specchio',
  ),
  railing: buildText('Railing', 'Geländer', 'Garde-corps', 'Parapetto'),
  awning: buildText('Awning', 'Sonnenstore', 'Toile de tente', 'Tenda da sole'),
};

const LIVING_SPACE_FIXTURE_IDS = [
  'floor',
  'walls',
  'ceiling',
  'doors',
  'windows',
  'blinds',
  'sockets',
];

const ROOMS = [
  {
    id: 'hall',
    title: buildText('Hall', 'Korridor', 'Hall', 'Atrio'),
    fixtureIds: ['floor', 'walls', 'ceiling', 'doors', 'wardrobe', 'intercom'],
  },
  {
    id: 'kitchen',
    title: buildText('Kitchen', 'Küche', 'Cuisine', 'Cucina'),
    fixtureIds: [
      'floor',
      'worktop',
      'walls',
      'cupboards',
      'cooker',
      'hood',
      'fridge',
      'dishwasher',
    ],
  },
  {
    id: 'bathroom',
    title: buildText('Bathroom', 'Bad', 'Salle de bains', 'Bagno'),
    fixtureIds: ['floor', 'walls', 'bath', 'basin', 'toilet', 'mirror'],
  },
  {
    id: 'livingRoom',
    title: buildText('Living room', 'Wohnzimmer', 'Séjour', 'Soggiorno'),
    fixtureIds: LIVING_SPACE_FIXTURE_IDS,
  },
  {
    id: 'bedroom1',
    title: buildText('Bedroom 1', 'Zimmer 1', 'Chambre 1', 'Camera 1'),
    fixtureIds: LIVING_SPACE_FIXTURE_IDS,
  },
  {
    id: 'bedroom2',
    title: buildText('Bedroom 2', 'Zimmer 2', 'Chambre 2', 'Camera 2'),
    fixtureIds: LIVING_SPACE_FIXTURE_IDS,
  },
  {
    id: 'balcony',
    title: buildText('Balcony', 'Balkon', 'Balcon', 'Balcone'),
    fixtureIds: ['floor', 'railing', 'awning'],
  },
  {
    id: 'cellar',
    title: buildText('Cellar', 'Keller', 'Cave', 'Cantina'),
    fixtureIds: ['floor', 'walls', 'doors'],
  },
];

function buildFixtureFields(roomId, fixtureId) {
  const fieldId = `${roomId}-${fixtureId}`;
  const condition = { fieldId, op: 'eq', value: 'defect' };
  return [
    {
      id: fieldId,
      type: 'reflist',
      listId: 'condition',
      label: FIXTURE_LABELS[fixtureId],
      required: true,
    },
    {
      id: `${fieldId}-description`,
      type: 'text',
      label: buildText(
        'Describe the defect',
        'Beschreibung des Mangels',
        'Description du défaut',
        'Descrizione del difetto',
      ),
      hint: buildText(
        'What, where, how large',
        'Was, wo, wie gross',
        'Quoi, où, quelle taille',
        'Cosa, dove, quanto grande',
      ),
      isMultiline: true,
      required: true,
      condition,
    },
    {
      id: `${fieldId}-photos`,
      type: 'photo',
      label: buildText(
        'Photos of the defect',
        'Fotos des Mangels',
        'Photos du défaut',
        'Foto del difetto',
      ),
      maxCount: 6,
      condition,
    },
  ];
}

function buildRoomFields(room) {
  return [
    ...room.fixtureIds.flatMap(fixtureId => buildFixtureFields(room.id, fixtureId)),
    {
      id: `${room.id}-photos`,
      type: 'photo',
      label: buildText(
        'Photos of the room',
        'Übersichtsfotos',
        'Photos de la pièce',
        'Foto del locale',
      ),
      maxCount: 10,
    },
  ];
}

export const roomFields = ROOMS.flatMap(buildRoomFields);

export const roomSections = ROOMS.map(({ id, title, fixtureIds }) => ({
  id,
  title,
  firstFieldId: `${id}-${fixtureIds[0]}`,
}));
