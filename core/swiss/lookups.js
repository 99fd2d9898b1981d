/** Inclusive bounds on the length of an address or company query. */
export const LOOKUP_QUERY_LENGTH = { min: 3, max: 200 };

export function formatStreetLine({ street, houseNumber }) {
  return houseNumber ? `${street} ${houseNumber}` : street;
}

export function formatCityLine({ postcode, city }) {
  return `${postcode} ${city}`;
}

export function formatAddress(address) {
  return `${formatStreetLine(address)}, ${formatCityLine(address)}`;
}
