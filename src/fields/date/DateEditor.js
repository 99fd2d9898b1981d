import { convertToDateString, formatDate, parseDate } from '@constata/core';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Sheet } from '../../components';
import { NUMERIC_KEYBOARD_TYPE } from '../../components/keyboardTypes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslation } from '../../hooks/useTranslation';
import { ParsedInput } from '../text/ParsedInput';
import { usePickerSheet } from '../usePickerSheet';
import { DateCalendar } from './DateCalendar';
import { useDateNames } from './useDateNames';

export function DateEditor({ label, value, isReadOnly, hasError, onChange, onFocus, onBlur }) {
  const { t } = useTranslation('fields');
  const { formatLongDate } = useDateNames();
  const isLargeText = useIsLargeText();
  const { sheetProps, openSheet, pickValue } = usePickerSheet({ onChange, onFocus, onBlur });

  const todayButton = value === null && (
    <Button
      label={t('date.today')}
      variant={isLargeText ? 'tinted' : 'text'}
      isCompact
      onPress={() => onChange(convertToDateString(new Date()))}
    />
  );
  const shortcuts = (
    <View style={styles.shortcuts}>
      {!isLargeText && todayButton}
      <IconButton
        icon="calendar-outline"
        color="primary"
        label={t('date.openCalendar')}
        onPress={openSheet}
      />
    </View>
  );

  return (
    <>
      <ParsedInput
        aria-label={label}
        placeholder={isReadOnly ? undefined : t('date.placeholder')}
        value={value}
        parseText={parseDate}
        formatValue={formatDate}
        formatCandidate={formatLongDate}
        keyboardType={NUMERIC_KEYBOARD_TYPE}
        trailing={!isReadOnly && shortcuts}
        isReadOnly={isReadOnly}
        hasError={hasError}
        onChange={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {isLargeText && !isReadOnly && todayButton}
      <Sheet title={label} isPadded={false} {...sheetProps}>
        <DateCalendar
          selectedDate={typeof value === 'string' ? value : null}
          onSelect={pickValue}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', alignItems: 'center' },
});
