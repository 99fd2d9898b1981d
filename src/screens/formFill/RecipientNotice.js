import { makeStyles } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';

/** Tells an anonymous respondent which organisation and host receive the response. */
export function RecipientNotice() {
  const styles = useStyles();
  const { t } = useTranslation('formFill');
  const { instances, adapters } = useServices();
  const { type, instanceHost: host } = useDraftEditor().principal;
  const [instance, setInstance] = useState(null);
  const isAnonymous = type === 'anonymous';

  useEffect(() => {
    if (isAnonymous) {
      instances.getInstance(host).then(setInstance, adapters.logger.logError);
    }
  }, [isAnonymous, instances, host, adapters]);

  if (!isAnonymous) {
    return null;
  }
  return (
    <Banner
      isInset
      icon="shield-checkmark"
      message={t('recipient', { recipient: instance ? `${instance.name} (${host})` : host })}
      style={styles.notice}
    />
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  notice: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    marginTop: spacing.md,
  },
}));
