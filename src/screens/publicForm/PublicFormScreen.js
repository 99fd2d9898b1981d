import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, EmptyState, Header, Screen, SkeletonCards } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsOnline } from '../../store/connectivitySlice';

const FAILURES = {
  closed: { icon: 'lock-closed-outline', tone: 'warning', canRetry: false },
  unknownLink: { icon: 'help-circle-outline', tone: 'warning', canRetry: true },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral', canRetry: true },
  unavailable: { icon: 'alert-circle-outline', tone: 'error', canRetry: true },
};

const FAILURE_NAMES_BY_ERROR_CODE = {
  publicLinkRevoked: 'closed',
  formWithdrawn: 'closed',
  instanceNotFound: 'unknownLink',
  networkFailure: 'offline',
};

/** Loads the form behind a public link and replaces itself with Form Fill. */
export function PublicFormScreen({ navigation, route }) {
  const link = route.params;
  const { t } = useTranslation('publicForm');
  const { publicForms } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(1);
  const [failureName, setFailureName] = useState(null);

  // Runs again when the connection returns. `replace` acts on the top screen, so it needs the focus.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let isCurrent = true;
    setFailureName(null);
    publicForms.openLink(link).then(
      draft => isCurrent && navigation.replace('FormFill', { draftId: draft.id }),
      error =>
        isCurrent && setFailureName(FAILURE_NAMES_BY_ERROR_CODE[error.code] ?? 'unavailable'),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isFocused, isOnline, link, navigation, publicForms]);

  const header = <Header title={t('title')} subtitle={link.instanceHost} />;
  if (!failureName) {
    return (
      <Screen header={header}>
        <SkeletonCards />
      </Screen>
    );
  }

  const { icon, tone, canRetry } = FAILURES[failureName];
  const keptDraft = publicForms.findDraft(link);
  const action = canRetry
    ? { label: t('common:retry'), onPress: () => setAttemptCount(attemptCount + 1) }
    : { label: t('common:close'), onPress: () => navigation.goBack() };
  const openKeptDraft = () => navigation.replace('FormFill', { draftId: keptDraft.id });

  return (
    <Screen header={header}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`${failureName}.title`)}
        hint={t(`${failureName}.hint`)}
        action={action}
      />
      {keptDraft && (
        <Banner
          isInset
          message={t([`${failureName}.draftKept`, 'draftKept'])}
          action={{ label: t('formList:draft.open'), onPress: openKeptDraft }}
        />
      )}
    </Screen>
  );
}
