import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, Skeleton, Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, formatTime, isToday } from '../../i18n/timeFormats';
import { makeStyles } from '../../theme/makeStyles';
import { CodeBoxes } from './CodeBoxes';
import { useInvitation } from './useInvitation';

const QR_CODE_SIZE = 164;

export function InvitationCard({ session, instanceHost }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { t } = useTranslation('live', { keyPrefix: 'invitation' });
  const { code, expiresAt } = session;
  const { link, copyLink, shareLink } = useInvitation(instanceHost, code);
  const time = isToday(expiresAt) ? formatTime(expiresAt) : formatDateTime(expiresAt);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('qrCode')} style={styles.qrCode}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View style={styles.code}>
        <CodeBoxes
          accessible
          role="img"
          aria-label={t('code', { code: [...code].join(' ') })}
          testID="session-code"
          code={code}
          variant="display"
        />
      </View>
      <Text variant="secondary" isCentered>
        {t('validity', { host: instanceHost, time })}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('copy')}
          icon="copy-outline"
          variant="tinted"
          isCompact
          style={styles.action}
          onPress={copyLink}
        />
        <Button
          label={t('share')}
          icon="share-outline"
          variant="tinted"
          isCompact
          style={styles.action}
          onPress={shareLink}
        />
      </View>
    </Card>
  );
}

export function InvitationSkeleton() {
  const styles = useStyles();
  const { t } = useTranslation('live');
  return (
    <Card accessible role="progressbar" aria-label={t('starting')} style={styles.card}>
      <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} style={styles.qrCodeSkeleton} />
      <View style={styles.code}>
        <Skeleton width="100%" height={50} />
      </View>
      <Text variant="secondary">{t('starting')}</Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: { alignItems: 'center' },
  // A scanner needs dark modules and a light margin, also in the dark theme.
  qrCode: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.white },
  qrCodeSkeleton: { margin: spacing.md },
  code: { width: '100%', maxWidth: 290 },
  actions: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
