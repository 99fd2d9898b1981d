import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, EmptyState, IconButton, Screen, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { findLinkRoute } from '../../navigation/findLinkRoute';
import { makeStyles } from '../../theme/makeStyles';
import { ScanFrame } from './ScanFrame';

const UNRELATED_NOTICE_MS = 4000;

/** The running camera. The first Constata code in view replaces the screen with its target. */
export function Viewfinder() {
  const styles = useStyles();
  const { t } = useTranslation('publicForm');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scanner, logger } = useServices().adapters;
  const hasOpenedLinkRef = useRef(false);
  const [camera, setCamera] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCodeUnrelated, setIsCodeUnrelated] = useState(false);
  const noticeTimeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(noticeTimeoutRef.current), []);

  function handleScan(text) {
    const route = findLinkRoute(text);
    if (!route) {
      setIsCodeUnrelated(true);
      clearTimeout(noticeTimeoutRef.current);
      noticeTimeoutRef.current = setTimeout(() => setIsCodeUnrelated(false), UNRELATED_NOTICE_MS);
    } else if (!hasOpenedLinkRef.current) {
      hasOpenedLinkRef.current = true;
      navigation.replace(route.name, route.params);
    }
  }

  function handleError(error) {
    logger.logError(error);
    setCamera(null);
    setIsTorchOn(false);
    setHasFailed(true);
  }

  function toggleTorch() {
    camera.setTorch(!isTorchOn).then(() => setIsTorchOn(!isTorchOn), logger.logError);
  }

  if (hasFailed) {
    return (
      <Screen>
        <EmptyState
          icon="videocam-off-outline"
          tone="error"
          title={t('scanner.failedTitle')}
          hint={t('scanner.failedHint')}
          action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.viewfinder}>
      <scanner.QrCamera onScan={handleScan} onReady={setCamera} onError={handleError} />
      <ScanFrame />
      <View style={styles.notice}>
        {isCodeUnrelated ? (
          <Banner isInset tone="warning" message={t('scanner.unrelatedCode')} />
        ) : (
          <Text weight="medium" color="white" isCentered maxFontSizeMultiplier={1.3}>
            {t('scanner.hint')}
          </Text>
        )}
      </View>
      {camera?.hasTorch && (
        <View style={[styles.controls, { marginBottom: insets.bottom }]}>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label={t('scanner.torch')}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'brand' : 'white'}
            size={26}
            style={[styles.torch, isTorchOn && styles.torchOn]}
            onPress={toggleTorch}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  viewfinder: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.black },
  notice: { minHeight: '27%', justifyContent: 'center', paddingHorizontal: spacing.xl },
  controls: { alignItems: 'center', paddingBottom: spacing.xxl },
  torch: { width: 64, height: 64, backgroundColor: colors.headerControl },
  torchOn: { backgroundColor: colors.white },
}));
