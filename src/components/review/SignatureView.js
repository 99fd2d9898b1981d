import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../i18n/timeFormats';
import { makeStyles } from '../../theme/makeStyles';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { Text } from '../Text';

/** A saved signature on white, with the signer's name and the time. `action` sits beside them. */
export function SignatureView({ scope, attachment, action }) {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const { signerName, signedAt } = attachment.signing;
  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={t('signature.image', { name: signerName })}
        style={styles.image}
      >
        <PhotoThumbnail scope={scope} attachment={attachment} resizeMode="contain" />
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text weight="medium">{signerName}</Text>
          <Text variant="caption">{formatDateTime(signedAt)}</Text>
        </View>
        {action}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  image: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
  footer: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.inputBackground },
  texts: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
