import { formatArea } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../../components';
import { AreaOutline } from '../../components/location/AreaOutline';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { RemoveButton } from './RemoveButton';
import { ValueBox } from './ValueBox';

export function AreaEditor({ fieldPath, value, isReadOnly, onChange }) {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const { draftId } = useDraftEditor();
  const openMap = () => navigation.navigate('AreaMap', { draftId, fieldPath });

  if (!value) {
    return isReadOnly ? (
      <Text variant="secondary">{t('area.empty')}</Text>
    ) : (
      <Button variant="tinted" icon="shapes-outline" label={t('area.draw')} onPress={openMap} />
    );
  }

  const actions = !isReadOnly && (
    <>
      <IconButton icon="create-outline" color="primary" label={t('area.edit')} onPress={openMap} />
      <RemoveButton type="area" value={value} onChange={onChange} />
    </>
  );
  return (
    <ValueBox actions={actions}>
      <AreaOutline area={value} width={64} height={64} />
      <View style={styles.texts}>
        <Text variant="label" isTabular>
          {value.areaM2 === null ? t('area.open') : formatArea(value.areaM2)}
        </Text>
        <Text variant="secondary">{t('area.vertexCount', { count: value.polygon.length })}</Text>
      </View>
    </ValueBox>
  );
}

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
