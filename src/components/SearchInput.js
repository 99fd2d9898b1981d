import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** `placeholder` is also the accessible name. With large text it shortens to "Search". */
export function SearchInput({ value, onChangeText, placeholder, style, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = placeholder ?? t('search');
  return (
    <InputBox
      role="searchbox"
      icon="search-outline"
      aria-label={name}
      placeholder={isLargeText ? t('search') : name}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[styles.box, style]}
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
