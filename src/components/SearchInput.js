import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_FONT_SCALE_FOR_PLACEHOLDER = 1.3;

/** `placeholder` is also the accessible name. With large text it shortens to "Search". */
export function SearchInput({ value, onChangeText, placeholder, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = placeholder ?? t('search');
  return (
    <TextField
      role="searchbox"
      icon="search-outline"
      aria-label={name}
      placeholder={fontScale > MAX_FONT_SCALE_FOR_PLACEHOLDER ? t('search') : name}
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
