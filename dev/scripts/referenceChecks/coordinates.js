import { convertLv95ToWgs84 } from '../../../functions/lookups/coordinates.js';

// About 0.2 m. One vector is given to a hundredth of an arc second only.
const TOLERANCE_DEGREES = 2e-6;

export async function listCases({ readVectors }) {
  const { cases } = await readVectors('lv95_wgs84.json');

  return cases.map(({ name, easting, northing, expectedLat, expectedLon }) => {
    const { lat, lon } = convertLv95ToWgs84(easting, northing);
    const deviation = Math.max(Math.abs(lat - expectedLat), Math.abs(lon - expectedLon));
    return {
      name: `${name}: a deviation of ${deviation}° is within ${TOLERANCE_DEGREES}°`,
      actual: deviation <= TOLERANCE_DEGREES,
      expected: true,
    };
  });
}
