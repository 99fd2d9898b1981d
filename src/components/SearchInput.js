import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles } from '../theme/makeStyles';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** `placeholder` is also the accessible name. With large text it shortens to "Search". */
export function SearchInput({ value, onChangeText, placeholder, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = placeholder ?? t('search');
  return (
    <TextField
      role="searchbox"
      icon="search-outline"
      aria-label={name}
      placeholder={isLargeText ? t('search') : name}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            size={20}
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  box: {
    backgroundColor: colors.card,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
