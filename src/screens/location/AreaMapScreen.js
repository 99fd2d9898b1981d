import { formatAccuracy, resolveFieldPath } from '@constata/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, Screen, showToast } from '../../components';
import { GOOD_ACCURACY_M } from '../../controllers/location/locationController';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { usePositionSearch } from '../../hooks/usePositionSearch';
import { useTranslation } from '../../hooks/useTranslation';
import { AreaCanvas } from './AreaCanvas';
import { AreaToolbar } from './AreaToolbar';
import { usePolygonEditing } from './usePolygonEditing';

export function AreaMapScreen({ navigation, route }) {
  const { fieldPath } = route.params;
  const { t } = useTranslation('location');
  const localizeText = useLocalizeText();
  const { field } = resolveFieldPath(useDraftEditor().form, fieldPath);
  const polygon = usePolygonEditing(fieldPath);
  const search = usePositionSearch();
  const [size, setSize] = useState(null);

  async function addVertexAtPosition() {
    const position = await search.findPosition();
    if (!position) {
      return;
    }
    polygon.addVertex(position);
    if (position.accuracyM > GOOD_ACCURACY_M) {
      const accuracy = formatAccuracy(position.accuracyM);
      showToast({ tone: 'warning', message: t('map.approximateVertex', { accuracy }) });
    }
  }

  return (
    <Screen
      isScrollable={false}
      background="card"
      header={
        <Header
          title={localizeText(field.label)}
          subtitle={t('area.vertexCount', { count: polygon.vertices.length })}
        />
      }
      footer={
        <AreaToolbar
          polygon={polygon}
          search={search}
          onAddPosition={addVertexAtPosition}
          onDone={() => navigation.goBack()}
        />
      }
    >
      <View
        testID="area-canvas"
        style={styles.canvas}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {/* A rotation changes the map's span without moving it, so the canvas starts anew. */}
        {size?.height > 0 && (
          <AreaCanvas key={size.width} polygon={polygon} search={search} size={size} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
