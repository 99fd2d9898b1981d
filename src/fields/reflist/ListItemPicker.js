import { findListItem } from '@constata/core';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { PickedValue } from '../PickedValue';
import { usePickerSheet } from '../usePickerSheet';
import { ListItemSheet } from './ListItemSheet';
import { SeverityDot } from './SeverityDot';

export function ListItemPicker({ list, label, value, isReadOnly, onChange, onFocus, onBlur }) {
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { sheetProps, openSheet, pickValue } = usePickerSheet({ onChange, onFocus, onBlur });

  const hasValue = value !== null;
  const item = hasValue ? findListItem(list, value) : undefined;
  // The id stands in for an item that has been removed from the list.
  const title = hasValue ? localizeText(item?.label ?? value) : undefined;

  return (
    <>
      <PickedValue
        label={label}
        title={title}
        placeholder={isReadOnly ? '' : t('list.choose')}
        leading={<SeverityDot item={item} />}
        clearLabel={t('list.clear')}
        isReadOnly={isReadOnly}
        onPress={openSheet}
        onClear={() => onChange(null)}
      />
      <ListItemSheet
        title={label}
        list={list}
        selectedItemId={value}
        onSelect={pickValue}
        {...sheetProps}
      />
    </>
  );
}
