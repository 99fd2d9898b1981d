import { ImportError, matchCell, requireCell } from './ImportError.js';
import { readCsvRows } from './readCsvRows.js';

const COLUMNS = [
  'STN_LABEL',
  'ADR_NUMBER',
  'ZIP_LABEL',
  'COM_CANTON',
  'ADR_EASTING',
  'ADR_NORTHING',
];
const OPTIONAL_COLUMNS = ['COM_NAME', 'ADR_STATUS'];
const CANTON_PATTERN =
  /^(?:AG|AI|AR|BE|BL|BS|FR|GE|GL|GR|JU|LU|NE|NW|OW|SG|SH|SO|SZ|TG|TI|UR|VD|VS|ZG|ZH)$/i;
const LIECHTENSTEIN_POSTCODE_PATTERN = /^94(?:8[5-9]|9[0-8])/;
// An LV95 coordinate has seven integer digits, which makes every separator unambiguous.
const EASTING_PATTERN = /^(2[ '’.,]?[4-8]\d\d[ '’.,]?\d{3})(?:[.,](\d+))?$/;
const NORTHING_PATTERN = /^(1[ '’.,]?[0-3]\d\d[ '’.,]?\d{3})(?:[.,](\d+))?$/;
// Scientific notation is accepted only with enough digits to give the metre.
const EXPONENT_PATTERN = /^\d[.,]\d{6,}e\+?0?6$/i;
// What a spreadsheet makes of a house number such as 12.1 or 1-3.
const DATE_PATTERN =
  /^\d{4}-\d\d-\d\d|^\d\d?[./]\d\d?[./]\d{4}$|^\d\d?[.-] ?(?:jan|gen|f[eé][bv]|m[aä][rigy]|mrz|a[pv]r|ju[nli]|giu|lug|aug|ao[uû]|ago|se[pt]|o[ckt]t|nov|d[eéi][cz])/i;

function parseCoordinate(row, column, pattern) {
  const text = EXPONENT_PATTERN.test(row[column])
    ? Number(row[column].replace(',', '.')).toFixed(3)
    : row[column];
  const [, integer, fraction = '0'] = text.match(pattern) ?? [];
  if (!integer) {
    throw new ImportError(`${column} "${row[column]}" is not an LV95 coordinate with 7 digits`);
  }
  return Math.round(Number(`${integer.replace(/\D/g, '')}.${fraction}`));
}

function parseBuilding(row) {
  if (DATE_PATTERN.test(row.ADR_NUMBER)) {
    throw new ImportError(`ADR_NUMBER "${row.ADR_NUMBER}" is a date; format the column as text`);
  }
  return {
    houseNumber: row.ADR_NUMBER.replace(/[.,]0+$/, ''),
    easting: parseCoordinate(row, 'ADR_EASTING', EASTING_PATTERN),
    northing: parseCoordinate(row, 'ADR_NORTHING', NORTHING_PATTERN),
  };
}

function parseStreet(row) {
  const [, postcode, city] = matchCell(row, 'ZIP_LABEL', /^(\d{4}) (.+)$/, 'a postcode and a town');
  const [canton] = matchCell(row, 'COM_CANTON', CANTON_PATTERN, 'a canton');
  return {
    street: requireCell(row, 'STN_LABEL'),
    postcode,
    city,
    municipality: row.COM_NAME,
    canton: canton.toUpperCase(),
    buildings: [],
  };
}

// ADR_OFFICIAL is no criterion: it is false for most addresses in Valais.
function isCurrentSwissAddress(row) {
  return (
    row.ADR_STATUS.toLowerCase() !== 'outdated' &&
    !LIECHTENSTEIN_POSTCODE_PATTERN.test(row.ZIP_LABEL)
  );
}

/** Returns one building per house number. An unnumbered one is kept only if there is no other. */
function deduplicateBuildings(buildings) {
  const buildingsByNumber = new Map(buildings.map(building => [building.houseNumber, building]));
  if (buildingsByNumber.size > 1) {
    buildingsByNumber.delete('');
  }
  return [...buildingsByNumber.values()];
}

/** Reads swisstopo's directory of building addresses and returns its streets with `buildings`. */
export async function readAddresses(filePath, onProgress) {
  const streetsByKey = new Map();

  function addRow(row) {
    if (!isCurrentSwissAddress(row)) {
      return;
    }
    const key = `${row.STN_LABEL}\n${row.ZIP_LABEL}\n${row.COM_CANTON.toUpperCase()}`;
    if (!streetsByKey.has(key)) {
      streetsByKey.set(key, parseStreet(row));
    }
    streetsByKey.get(key).buildings.push(parseBuilding(row));
  }

  await readCsvRows(filePath, {
    columns: COLUMNS,
    optionalColumns: OPTIONAL_COLUMNS,
    onRow: addRow,
    onProgress,
  });
  return [...streetsByKey.values()].map(street => ({
    ...street,
    buildings: deduplicateBuildings(street.buildings),
  }));
}
