import { buildText } from './buildText.js';

function buildCheckFields([fieldId, label]) {
  const isDefect = { fieldId, op: 'eq', value: 'defect' };
  return [
    { id: fieldId, type: 'reflist', listId: 'compliance', label, required: true },
    {
      id: `${fieldId}-remark`,
      type: 'text',
      label: buildText('Recommendation', 'Empfehlung', 'Recommandation', 'Raccomandazione'),
      isMultiline: true,
      condition: { fieldId, op: 'eq', value: 'remark' },
    },
    {
      id: `${fieldId}-finding`,
      type: 'text',
      label: buildText('Finding', 'Feststellung', 'Constat', 'Constatazione'),
      isMultiline: true,
      required: true,
      condition: isDefect,
    },
    {
      id: `${fieldId}-photos`,
      type: 'photo',
      label: buildText(
        'Photos of the finding',
        'Fotos zur Feststellung',
        'Photos du constat',
        'Foto della constatazione',
      ),
      maxCount: 6,
      condition: isDefect,
    },
  ];
}

export const escapeRouteFields = Object.entries({
  escapeRoutes: buildText(
    'Escape routes are clear',
    'Fluchtwege frei begehbar',
    'Voies d’évacuation dégagées',
    'Vie di fuga libere',
  ),
  emergencyExits: buildText(
    'Exits open without a key',
    'Notausgänge ohne Hilfsmittel zu öffnen',
    'Issues de secours ouvrables sans clé',
    'Uscite di sicurezza apribili senza chiave',
  ),
  exitSigns: buildText(
    'Exit signs',
    'Rettungszeichen',
    'Signaux de secours',
    'Segnaletica di soccorso',
  ),
  emergencyLighting: buildText(
    'Emergency lighting',
    'Sicherheitsbeleuchtung',
    'Éclairage de sécurité',
    'Illuminazione di sicurezza',
  ),
  fireDoors: buildText('Fire doors', 'Brandschutztüren', 'Portes coupe-feu', 'Porte tagliafuoco'),
}).flatMap(buildCheckFields);

export const equipmentFields = Object.entries({
  fireAlarm: buildText(
    'Fire alarm system',
    'Brandmeldeanlage',
    'Détection incendie',
    'Impianto di rivelazione d’incendio',
  ),
  smokeVents: buildText(
    'Smoke and heat vents',
    'Rauch- und Wärmeabzug',
    'Extraction de fumée et de chaleur',
    'Evacuazione di fumo e calore',
  ),
  hoseReels: buildText(
    'Hose reels',
    'Wasserlöschposten',
    'Postes incendie',
    'Posti fissi di spegnimento',
  ),
}).flatMap(buildCheckFields);
