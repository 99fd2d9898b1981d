import { convertToDateString } from '@constata/core';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { IconButton, Text, Touchable } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { useDateNames } from './useDateNames';

const MONDAY = 1;
// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.4;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** A month grid. `selectedDate` and the argument of `onSelect` are YYYY-MM-DD strings. */
export function DateCalendar({ selectedDate, onSelect }) {
  return (
    <Calendar
      current={selectedDate ?? convertToDateString(new Date())}
      markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
      firstDay={MONDAY}
      showSixWeeks
      theme={CALENDAR_THEME}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => onSelect(dateString)}
    />
  );
}

function CalendarHeader({ month, addMonth }) {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const { getMonthName, weekdayNames } = useDateNames();
  return (
    <>
      <View style={styles.steppers}>
        <Stepper
          text={getMonthName(month.getMonth())}
          previousLabel={t('date.previousMonth')}
          nextLabel={t('date.nextMonth')}
          textStyle={styles.monthName}
          onStep={addMonth}
        />
        <Stepper
          text={month.getFullYear()}
          previousLabel={t('date.previousYear')}
          nextLabel={t('date.nextYear')}
          onStep={yearCount => addMonth(12 * yearCount)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames.map(name => (
          <Text
            key={name}
            variant="caption"
            weight="medium"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

function Stepper({ text, previousLabel, nextLabel, textStyle, onStep }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="label" isCentered isTabular style={textStyle}>
        {text}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

function CalendarDay({ date, state, marking, onPress }) {
  const styles = useStyles();
  const { formatLongDate } = useDateNames();
  const isSelected = Boolean(marking?.selected);
  // The library reports the days of the adjacent months as disabled.
  const unselectedColor = state === 'disabled' ? 'secondaryText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date.dateString)}
      aria-checked={isSelected}
      style={[styles.day, state === 'today' && styles.today, isSelected && styles.selected]}
      onPress={() => onPress(date)}
    >
      <Text
        weight={state === 'disabled' ? 'regular' : 'semiBold'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isTabular
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  monthName: { minWidth: 84 },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
