import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

// iOS reports no region from the start of an animated move until its end, and a move to the
// current region has no end. The outline above the map would stop following it.
const MOVE_DURATION_MS = 0;

// The map widens whichever delta is too small for its shape, so the width alone sets the zoom.
function convertToMapRegion({ lat, lon, lonSpan }) {
  return { latitude: lat, longitude: lon, latitudeDelta: lonSpan / 10, longitudeDelta: lonSpan };
}

/**
 * The platform's map, north up. It moves to `targetRegion` whenever that changes, reports what it
 * shows to `onRegionChange(region)` and a tap to `onPress({ lat, lon })`.
 */
export function TileMap({ targetRegion, isSatellite, onRegionChange, onPress }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateToRegion(convertToMapRegion(targetRegion), MOVE_DURATION_MS);
    }
  }, [isReady, targetRegion]);

  function reportRegion({ latitude, longitude, longitudeDelta }) {
    // Android reports an empty region before its first layout.
    if (longitudeDelta > 0) {
      onRegionChange({ lat: latitude, lon: longitude, lonSpan: longitudeDelta });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToMapRegion(targetRegion)}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={reportRegion}
      onRegionChangeComplete={reportRegion}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    />
  );
}
