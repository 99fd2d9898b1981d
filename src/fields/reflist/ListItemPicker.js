import { findListItem } from '@constata/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { makeStyles } from '../../theme/makeStyles';
import { usePickerSheet } from '../usePickerSheet';
import { ListItemSheet } from './ListItemSheet';
import { SeverityDot } from './SeverityDot';

export function ListItemPicker({ list, label, value, isReadOnly, onChange, onFocus, onBlur }) {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { sheetProps, openSheet, pickValue } = usePickerSheet({ onChange, onFocus, onBlur });

  const hasValue = value !== null;
  const item = hasValue ? findListItem(list, value) : undefined;
  // The id stands in for an item that has been removed from the list.
  const text = hasValue ? localizeText(item?.label ?? value) : t('list.choose');

  return (
    <View style={[styles.box, isReadOnly && styles.readOnly]}>
      <Touchable
        aria-label={`${label}: ${text}`}
        isDisabled={isReadOnly}
        style={styles.button}
        onPress={openSheet}
      >
        <SeverityDot item={item} />
        <Text color={hasValue ? 'text' : 'secondaryText'} style={styles.text}>
          {(hasValue || !isReadOnly) && text}
        </Text>
        {!hasValue && !isReadOnly && <Icon name="chevron-down" size={18} color="secondaryText" />}
      </Touchable>
      {hasValue && !isReadOnly && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('list.clear')}
          onPress={() => onChange(null)}
        />
      )}
      <ListItemSheet
        title={label}
        list={list}
        selectedItemId={value}
        onSelect={pickValue}
        {...sheetProps}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  readOnly: { backgroundColor: colors.card, borderWidth: 2, borderColor: colors.inputBackground },
  button: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    opacity: 1,
  },
  text: { flex: 1 },
}));
