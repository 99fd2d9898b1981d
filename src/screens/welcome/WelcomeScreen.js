import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button, Icon, Text } from '../../components';
import { ReceiptsLink } from '../../components/reports/ReceiptsLink';
import { useListedDrafts } from '../../hooks/useListedDrafts';
import { useTranslation } from '../../hooks/useTranslation';
import { selectReceipts } from '../../store/receiptsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { SavedDrafts } from './SavedDrafts';
import { WelcomeHero } from './WelcomeHero';

const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const drafts = useListedDrafts();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_ILLUSTRATION || drafts.length > 1;
  const hasReceipts = useSelector(selectReceipts).length > 0;
  const hasRoomForTagline = drafts.length === 0 && !(isCompact && hasReceipts);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <WelcomeHero isCompact={isCompact} />
        <View style={[styles.panel, isCompact && styles.grow, { paddingBottom: insets.bottom }]}>
          <View style={styles.content}>
            <View style={styles.introduction}>
              {hasRoomForTagline && <Tagline />}
              {drafts.length > 0 && <SavedDrafts drafts={drafts} />}
              <ReceiptsLink />
            </View>
            <View style={styles.actions}>
              <Button
                icon="business-outline"
                label={t('welcome.connect')}
                onPress={() => navigation.navigate('InstanceEntry')}
              />
              <Button
                variant="outline"
                icon="qr-code-outline"
                label={t('welcome.scan')}
                onPress={() => navigation.navigate('Scanner')}
              />
              <Button
                variant="text"
                label={t('welcome.join')}
                onPress={() => navigation.navigate('JoinSession', {})}
              />
              <View style={styles.privacyNote}>
                <Icon name="shield-checkmark-outline" size={14} color="secondaryText" />
                <Text variant="caption" style={styles.privacyText}>
                  {t('welcome.privacy')}
                </Text>
              </View>
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

function Tagline() {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {t('welcome.title')}
      </Text>
      <Text color="secondaryText">{t('welcome.hint')}</Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  grow: { flexGrow: 1 },
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  introduction: { gap: spacing.md },
  actions: { gap: spacing.sm },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
}));
