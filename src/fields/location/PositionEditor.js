import { formatCoordinate } from '@constata/core';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Spinner, Text } from '../../components';
import { AccuracyBadge } from '../../components/location/AccuracyBadge';
import { PositionSearchError } from '../../components/location/PositionSearchError';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { usePositionSearch } from '../../hooks/usePositionSearch';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { RemoveButton } from './RemoveButton';
import { ValueBox } from './ValueBox';

export function PositionEditor({ value, isReadOnly, onChange }) {
  const { t } = useTranslation('location');
  const { media } = useServices();
  const { draftId } = useDraftEditor();
  const search = usePositionSearch();
  const canSearch = !isReadOnly && search.permissionStatus !== 'denied';

  function recordPosition() {
    return media.trackCapture(draftId, async () => {
      const position = await search.findPosition();
      if (position) {
        await onChange(position);
      }
    });
  }

  if (search.isSearching) {
    return (
      <ValueBox
        actions={
          <Button
            variant="text"
            isCompact
            label={t('common:cancel')}
            onPress={search.cancelSearch}
          />
        }
      >
        <Spinner />
        <Text variant="secondary" role="status" style={styles.status}>
          {t('position.searching')}
        </Text>
      </ValueBox>
    );
  }

  const actions = (
    <>
      {canSearch && (
        <IconButton
          icon="refresh"
          color="primary"
          label={t('position.update')}
          onPress={recordPosition}
        />
      )}
      {!isReadOnly && <RemoveButton type="position" value={value} onChange={onChange} />}
    </>
  );
  return (
    <View style={styles.column}>
      {value && (
        <ValueBox actions={actions}>
          <Text weight="medium" isTabular>
            {formatCoordinate(value)}
          </Text>
          <AccuracyBadge accuracyM={value.accuracyM} />
        </ValueBox>
      )}
      {!value && isReadOnly && <Text variant="secondary">{t('position.empty')}</Text>}
      {!value && canSearch && (
        <Button
          variant="tinted"
          icon="locate"
          label={t(search.errorCode ? 'common:retry' : 'position.record')}
          onPress={recordPosition}
        />
      )}
      {!isReadOnly && <PositionSearchError search={search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  status: { flex: 1 },
});
