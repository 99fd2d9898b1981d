import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Card,
  Divider,
  Header,
  LANGUAGE_NAMES,
  LanguagePicker,
  ListRow,
  Screen,
  SectionHeading,
  Text,
} from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';
import { makeStyles } from '../../theme/makeStyles';
import { DeleteDraftsRow } from './DeleteDraftsRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const styles = useStyles();
  const { t, i18n } = useTranslation('account');
  const { instance, member } = useSelector(selectAccount);
  const [isLanguagePickerOpen, setIsLanguagePickerOpen] = useState(false);

  return (
    <Screen header={<Header title={t('settings.header')} />}>
      <Card style={styles.profile}>
        <View aria-hidden>
          <Avatar name={member.displayName} size={56} />
        </View>
        <View style={styles.profileTexts}>
          <Text variant="heading">{member.displayName}</Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {member.email}
          </Text>
        </View>
      </Card>

      <SectionHeading
        title={t('settings.workspace')}
        badge={instance.isDemo && t('settings.demo')}
      />
      <Card isPadded={false}>
        <ListRow icon="business-outline" title={instance.name} subtitle={instance.host} />
      </Card>

      <SectionHeading title={t('settings.phone')} />
      <Card isPadded={false}>
        <ListRow
          icon="language-outline"
          title={t('common:language')}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setIsLanguagePickerOpen(true)}
        />
        <Divider />
        <DeleteDraftsRow />
      </Card>

      <View style={styles.footer}>
        <SignOutButton />
        <Text variant="caption" isCentered>
          {t('settings.privacy')}
        </Text>
      </View>
      <LanguagePicker
        isOpen={isLanguagePickerOpen}
        onClose={() => setIsLanguagePickerOpen(false)}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  profile: { flexDirection: 'row', alignItems: 'center' },
  profileTexts: { flex: 1 },
  footer: { marginTop: 'auto', gap: spacing.lg, paddingTop: spacing.md },
}));
