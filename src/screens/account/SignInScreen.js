import { offersDemoSignIn } from '@constata/core';
import { useSelector } from 'react-redux';
import { Banner, Button, Header, Introduction, Screen, SectionHeading } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { selectAccount } from '../../store/accountSlice';
import { DemoAccountList } from './DemoAccountList';
import { SignInOverview } from './SignInOverview';
import { useSignIn } from './useSignIn';

/** Without `route.params.instance`, it renews the sign-in that the connected instance ended. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  const connectedInstance = useSelector(selectAccount).instance;
  const isRenewal = !route.params?.instance;
  const instance = isRenewal ? connectedInstance : route.params.instance;
  const isDemo = offersDemoSignIn(instance);

  const openInstanceEntry = () => navigation.popTo('InstanceEntry');
  const signIn = useSignIn({ instance, onCancel: openInstanceEntry });

  const header = (
    <>
      <Header title={t('header')} subtitle={instance.host} />
      {signIn.errorCode && (
        <Banner tone="error" message={t([`errors.${signIn.errorCode}`, 'errors.unknown'])} />
      )}
    </>
  );
  const footer = (
    <Button
      label={isDemo ? t('submitWithPassword') : t('submit')}
      variant={isDemo ? 'outline' : 'primary'}
      isLoading={signIn.attempt?.method === 'browser'}
      isDisabled={Boolean(signIn.attempt)}
      onPress={signIn.signInWithBrowser}
    />
  );

  return (
    <Screen background="card" header={header} footer={footer}>
      {isRenewal && (
        <Banner isInset tone="warning" title={t('expiredTitle')} message={t('expiredHint')} />
      )}
      <Introduction
        icon={isDemo ? 'flask-outline' : 'lock-closed-outline'}
        title={instance.name}
        lead={isDemo ? t('demoLead') : t('lead')}
      />
      {isDemo && <SectionHeading title={t('chooseDemoAccount')} />}
      {isDemo ? (
        <DemoAccountList
          instanceHost={instance.host}
          attempt={signIn.attempt}
          onSelect={signIn.signInWithDemoAccount}
        />
      ) : (
        <SignInOverview requires2fa={instance.requires2fa} />
      )}
      {isRenewal && (
        <Button variant="text" label={t('otherWorkspace')} onPress={openInstanceEntry} />
      )}
    </Screen>
  );
}
