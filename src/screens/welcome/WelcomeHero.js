import { useState } from 'react';
import { View } from 'react-native';
import { Icon, LANGUAGE_NAMES, LanguagePicker, Logo, Text, Touchable } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { Skyline } from './Skyline';

/** The brand and the language button. `isCompact` puts both in one row. */
export function WelcomeHero({ isCompact }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const languageName = LANGUAGE_NAMES[i18n.language];

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      {!isCompact && <Skyline />}
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 36 : 84} />
        <Text variant={isCompact ? 'heading' : 'title'} color="onHeader" allowFontScaling={false}>
          {t('appName')}
        </Text>
      </View>
      <Touchable
        aria-label={t('welcome.languageButton', { languageName })}
        style={styles.languageButton}
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon name="globe-outline" size={18} color="onHeader" />
        <Text variant="secondary" weight="semiBold" color="onHeader" maxFontSizeMultiplier={1.3}>
          {languageName}
        </Text>
        <Icon name="chevron-down" size={14} color="onHeader" />
      </Touchable>
      <LanguagePicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  // The hero extends behind the rounded corners of the panel below it.
  hero: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    marginBottom: -radii.panel,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.panel + spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  compactHero: { flexGrow: 0, flexDirection: 'row' },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: 84,
  },
  compactBrand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  languageButton: {
    alignSelf: 'flex-end',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.headerControl,
  },
}));
