import { buildText } from './buildText.js';

function buildList(id, labelsByItemId, severitiesByItemId = {}) {
  const items = Object.entries(labelsByItemId).map(([itemId, label]) => {
    const severity = severitiesByItemId[itemId];
    return { id: itemId, label, ...(severity && { severity }) };
  });
  return { id, items };
}

export const seedReferenceLists = [
  buildList('yes-no', {
    yes: buildText('Yes', 'Ja', 'Oui', 'Sì'),
    no: buildText('No', 'Nein', 'Non', 'No'),
  }),
  buildList(
    'condition',
    {
      ok: buildText('In order', 'In Ordnung', 'En ordre', 'In ordine'),
      wear: buildText('Normal wear', 'Normale Abnutzung', 'Usure normale', 'Usura normale'),
      defect: buildText('Defect', 'Mangel', 'Défaut', 'Difetto'),
    },
    { ok: 'none', wear: 'minor', defect: 'major' },
  ),
  buildList(
    'compliance',
    {
      ok: buildText('In order', 'In Ordnung', 'En ordre', 'In ordine'),
      remark: buildText('Remark', 'Hinweis', 'Remarque', 'Riserva'),
      defect: buildText('Defect', 'Mangel', 'Défaut', 'Difetto'),
    },
    { ok: 'none', remark: 'minor', defect: 'major' },
  ),
  buildList('handover-types', {
    moveIn: buildText('Move-in', 'Einzug', 'Entrée', 'Entrata'),
    moveOut: buildText('Move-out', 'Auszug', 'Sortie', 'Uscita'),
  }),
  buildList('meter-types', {
    electricityPeak: buildText(
      'Electricity, peak rate',
      'Strom Hochtarif',
      'Électricité, heures pleines',
      'Elettricità, tariffa alta',
    ),
    electricityOffPeak: buildText(
      'Electricity, off-peak rate',
      'Strom Niedertarif',
      'Électricité, heures creuses',
      'Elettricità, tariffa bassa',
    ),
    coldWater: buildText('Cold water', 'Kaltwasser', 'Eau froide', 'Acqua fredda'),
    hotWater: buildText('Hot water', 'Warmwasser', 'Eau chaude', 'Acqua calda'),
    heat: buildText('Heat', 'Wärme', 'Chaleur', 'Calore'),
    gas: buildText('Gas', 'Gas', 'Gaz', 'Gas'),
  }),
  buildList('key-types', {
    flat: buildText(
      'Building and flat',
      'Haus und Wohnung',
      'Immeuble et appartement',
      'Stabile e appartamento',
    ),
    letterbox: buildText('Letterbox', 'Briefkasten', 'Boîte aux lettres', 'Bucalettere'),
    cellar: buildText('Cellar', 'Keller', 'Cave', 'Cantina'),
    attic: buildText('Attic', 'Estrich', 'Galetas', 'Solaio'),
    laundry: buildText('Laundry room', 'Waschküche', 'Buanderie', 'Lavanderia'),
    garage: buildText('Garage', 'Einstellhalle', 'Garage', 'Autorimessa'),
  }),
  buildList('weather', {
    sun: buildText('Sun', 'Sonne', 'Soleil', 'Sole'),
    clouds: buildText('Clouds', 'Wolken', 'Nuages', 'Nuvole'),
    rain: buildText('Rain', 'Regen', 'Pluie', 'Pioggia'),
    snow: buildText('Snow', 'Schnee', 'Neige', 'Neve'),
  }),
  buildList('trades', {
    excavation: buildText(
      '201 Excavation',
      '201 Baugrubenaushub',
      '201 Fouilles en pleine masse',
      '201 Scavo generale',
    ),
    masonry: buildText(
      '211 Masonry',
      '211 Baumeisterarbeiten',
      '211 Maçonnerie',
      '211 Opere da impresario costruttore',
    ),
    timber: buildText(
      '214 Timber construction',
      '214 Montagebau in Holz',
      '214 Construction en bois',
      '214 Costruzione in legno',
    ),
    windows: buildText(
      '221 Windows and doors',
      '221 Fenster, Aussentüren',
      '221 Fenêtres, portes extérieures',
      '221 Finestre, porte esterne',
    ),
    roofing: buildText(
      '224 Roofing',
      '224 Bedachungsarbeiten',
      '224 Couverture',
      '224 Copertura tetti',
    ),
    electrical: buildText(
      '230 Electrical',
      '230 Elektroanlagen',
      '230 Installations électriques',
      '230 Impianti elettrici',
    ),
    heating: buildText(
      '240 Heating and ventilation',
      '240 Heizung, Lüftung',
      '240 Chauffage, ventilation',
      '240 Riscaldamento, ventilazione',
    ),
    plumbing: buildText(
      '250 Plumbing',
      '250 Sanitäranlagen',
      '250 Installations sanitaires',
      '250 Impianti sanitari',
    ),
    plastering: buildText(
      '271 Plastering',
      '271 Gipserarbeiten',
      '271 Plâtrerie',
      '271 Opere da gessatore',
    ),
    flooring: buildText(
      '281 Flooring',
      '281 Bodenbeläge',
      '281 Revêtements de sol',
      '281 Pavimenti',
    ),
    painting: buildText(
      '285 Painting',
      '285 Malerarbeiten',
      '285 Peinture',
      '285 Opere da pittore',
    ),
  }),
  buildList('building-uses', {
    residential: buildText('Residential', 'Wohnen', 'Habitation', 'Abitazione'),
    office: buildText('Offices', 'Büro', 'Bureaux', 'Uffici'),
    school: buildText('School', 'Schule', 'École', 'Scuola'),
    retail: buildText('Retail', 'Verkaufsgeschäft', 'Commerce', 'Negozio'),
    lodging: buildText(
      'Hotel or care home',
      'Beherbergungsbetrieb',
      'Établissement d’hébergement',
      'Attività di alloggio',
    ),
    industry: buildText(
      'Trade and industry',
      'Gewerbe und Industrie',
      'Artisanat et industrie',
      'Artigianato e industria',
    ),
    parking: buildText('Car park', 'Parking', 'Parking', 'Autosilo'),
  }),
  buildList('extinguishing-agents', {
    water: buildText('Water', 'Wasser', 'Eau', 'Acqua'),
    foam: buildText('Foam', 'Schaum', 'Mousse', 'Schiuma'),
    powder: buildText('Powder', 'Pulver', 'Poudre', 'Polvere'),
    carbonDioxide: buildText('CO₂', 'CO₂', 'CO₂', 'CO₂'),
  }),
  buildList('damage-types', {
    water: buildText('Water damage', 'Wasserschaden', 'Dégât d’eau', 'Danno d’acqua'),
    heating: buildText(
      'Heating or hot water',
      'Heizung oder Warmwasser',
      'Chauffage ou eau chaude',
      'Riscaldamento o acqua calda',
    ),
    lighting: buildText('Lighting', 'Beleuchtung', 'Éclairage', 'Illuminazione'),
    lift: buildText('Lift', 'Lift', 'Ascenseur', 'Ascensore'),
    door: buildText('Door or lock', 'Tür oder Schloss', 'Porte ou serrure', 'Porta o serratura'),
    glass: buildText('Broken glass', 'Glasbruch', 'Bris de glace', 'Rottura vetri'),
    vandalism: buildText(
      'Graffiti or vandalism',
      'Graffiti oder Vandalismus',
      'Graffiti ou vandalisme',
      'Graffiti o vandalismo',
    ),
    other: buildText('Something else', 'Anderes', 'Autre', 'Altro'),
  }),
];
