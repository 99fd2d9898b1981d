import { View } from 'react-native';
import { EmptyState, ProgressBar, Text } from '../../components';
import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

/** Renders `children(uri)` once the file of `attachment` is on this phone. */
export function AttachmentLoader({ scope, attachment, children }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const { status, uri, fraction, error, retryLoading } = useAttachmentUri(scope, attachment);

  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('viewer.failedTitle')}
        hint={t(error.isTransient ? 'viewer.failedHint' : 'viewer.missingHint')}
        action={{ label: t('common:retry'), onPress: retryLoading }}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ProgressBar percent={fraction * 100} />
        <Text variant="secondary" isCentered>
          {t('common:loading')}
        </Text>
      </View>
    );
  }
  return children(uri);
}

const useStyles = makeStyles(({ spacing }) => ({
  loading: { flex: 1, width: 180, alignSelf: 'center', justifyContent: 'center', gap: spacing.md },
}));
