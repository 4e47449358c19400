import { Banner, Button, Column, Logo, showToast, Text } from '@liftbar/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../components/shell/Screen';
import { CodeStep } from '../components/sign-in/CodeStep';
import { EmailStep } from '../components/sign-in/EmailStep';
import { failureNotice } from '../lib/api/failures';
import { useRuntime } from '../lib/session/hooks';

export default function SignIn() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { lapsed } = useStore(runtime.store);
  const [{ email, mailed }, setStep] = useState({ email: '', mailed: false });
  const [busy, setBusy] = useState(false);

  async function mailCode(to: string) {
    setBusy(true);
    try {
      await runtime.requestCode({ email: to });
      if (mailed) showToast({ tone: 'success', title: t('signIn.resent') });
      setStep({ email: to, mailed: true });
    } catch (error) {
      showToast(failureNotice(error));
    }
    setBusy(false);
  }

  return (
    <Screen headless>
      <Column gap="xl">
        <Column>
          <Logo />
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text color="muted">{t('signIn.tagline')}</Text>
          {lapsed && <Banner icon="log-in-outline" text={t('signIn.lapsed')} />}
        </Column>
        <Column gap="lg">
          {mailed ? (
            <>
              <CodeStep email={email} />
              <Column gap="xs">
                <Button
                  variant="quiet"
                  label={t('signIn.resend')}
                  busy={busy}
                  onPress={() => mailCode(email)}
                />
                <Button
                  variant="quiet"
                  label={t('signIn.otherEmail')}
                  onPress={() => setStep({ email, mailed: false })}
                />
              </Column>
            </>
          ) : (
            <EmailStep email={email} busy={busy} onSubmit={mailCode} />
          )}
        </Column>
      </Column>
    </Screen>
  );
}
