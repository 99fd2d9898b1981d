import { useTranslation } from '../../hooks/useTranslation';

/** Returns the month and weekday names of the app's language. Weekdays start on Monday. */
export function useDateNames() {
  const { t } = useTranslation('fields');
  const getMonthName = monthIndex => t('date.monthNames').split(',')[monthIndex];

  /** Formats `dateString` (YYYY-MM-DD) as "8 January 2027". */
  function formatLongDate(dateString) {
    const [year, month, day] = dateString.split('-').map(Number);
    return t('date.longFormat', { day, month: getMonthName(month - 1), year });
  }

  return { getMonthName, formatLongDate, weekdayNames: t('date.weekdayNames').split(',') };
}
