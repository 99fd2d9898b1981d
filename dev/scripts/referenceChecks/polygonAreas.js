import { validatePolygon } from '@constata/core';

const RELATIVE_TOLERANCE = 0.001;

export async function listCases({ readVectors }) {
  const { cases } = await readVectors('polygon_areas.json');

  return cases.map(({ id, polygon, expectedAreaM2 }) => {
    const areaM2 = validatePolygon(polygon.map(([lat, lon]) => ({ lat, lon }))).value?.areaM2;
    return {
      name: `${id}: ${areaM2} m² is within 0.1% of ${expectedAreaM2} m²`,
      actual: Math.abs(areaM2 / expectedAreaM2 - 1) <= RELATIVE_TOLERANCE,
      expected: true,
    };
  });
}
