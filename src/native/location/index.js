import { createGeolocation } from './geolocation';
import { TileMap } from './TileMap';

/** Mounting the map without a Google Maps key crashes on Android, so `TileMap` is null there. */
export function createNativeLocationAdapters({ isMapAvailable }) {
  return { geolocation: createGeolocation(), TileMap: isMapAvailable ? TileMap : null };
}
