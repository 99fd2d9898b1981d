import { createLocationController } from '../controllers/location/locationController';

export function createLocationServices({ adapters }) {
  return { location: createLocationController(adapters) };
}
