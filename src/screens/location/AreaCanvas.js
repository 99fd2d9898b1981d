import { useState } from 'react';
import { View } from 'react-native';
import { Badge, IconButton } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { GridMap } from './GridMap';
import { PolygonOverlay } from './PolygonOverlay';
import { useMapRegion } from './useMapRegion';

export function AreaCanvas({ polygon, search, size }) {
  const styles = useStyles();
  const { t } = useTranslation('location');
  const { TileMap } = useServices().adapters;
  const [isSatellite, setIsSatellite] = useState(true);
  const { region, targetRegion, position, setRegion, showPosition } = useMapRegion({
    vertices: polygon.vertices,
    size,
    search,
  });

  function handleMapPress(coordinate) {
    // A position found later would move the map away from where the user is drawing.
    search.cancelSearch();
    polygon.addVertex(coordinate);
  }

  const mapProps = { targetRegion, onRegionChange: setRegion, onPress: handleMapPress };
  return (
    <>
      {TileMap ? (
        <TileMap {...mapProps} isSatellite={isSatellite} />
      ) : (
        <GridMap {...mapProps} region={region} size={size} />
      )}
      <PolygonOverlay polygon={polygon} position={position} region={region} size={size} />
      {search.isSearching && (
        <Badge icon="locate" label={t('position.searching')} style={styles.status} />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="locate"
          color="primary"
          label={t('map.showPosition')}
          isDisabled={search.isSearching}
          style={styles.control}
          onPress={showPosition}
        />
        {TileMap && (
          <IconButton
            icon="layers-outline"
            color="primary"
            label={t(isSatellite ? 'map.showStreets' : 'map.showSatellite')}
            style={styles.control}
            onPress={() => setIsSatellite(!isSatellite)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows, spacing }) => ({
  status: { position: 'absolute', top: spacing.md, left: spacing.md, maxWidth: '70%' },
  controls: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
  control: { backgroundColor: colors.card, ...shadows.floating },
}));
