import { unproject } from 'swissgrid';

const DECIMAL_COUNT = 7;

/** Converts Swiss LV95 coordinates in metres to `{ lat, lon }` in degrees. */
export function convertLv95ToWgs84(easting, northing) {
  const [lon, lat] = unproject([easting, northing]).map(degrees =>
    Number(degrees.toFixed(DECIMAL_COUNT)),
  );
  return { lat, lon };
}
