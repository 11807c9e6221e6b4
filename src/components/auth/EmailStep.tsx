import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { useRequestCode, useSession } from '../../hooks/useSession';
import { LegalLinks } from '../app/LegalLinks';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { SlowNotice } from '../common/SlowNotice';
import { StatusBanner } from '../common/StatusBanner';
import { TextField } from '../common/TextField';
import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string, challengeId: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { signOutReason } = useSession();
  const [text, setText] = useState(initialEmail);
  const requestCode = useRequestCode();
  const requestErrorMessage = useRequestErrorMessage(requestCode.error);
  const email = text.trim();

  function sendCode() {
    if (!email) return;
    requestCode.mutate(email, { onSuccess: (challengeId) => onCodeSent(email, challengeId) });
  }

  return (
    <>
      <SignInLayout
        footnote={
          <>
            <AppText variant="caption" align="center">
              {t('auth.agreement')}
            </AppText>
            <LegalLinks pages={['terms', 'privacy', 'support']} />
          </>
        }
        submitButton={
          <PillButton
            label={t('auth.email.submit')}
            isDisabled={!email}
            isLoading={requestCode.isPending}
            onPress={sendCode}
          />
        }
      >
        {signOutReason && (
          <StatusBanner
            tone="info"
            title={t(`auth.signedOut.${signOutReason}.title`)}
            message={t(`auth.signedOut.${signOutReason}.message`)}
          />
        )}
        <TextField
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          hint={t('auth.email.hint')}
          error={
            hasErrorCode(requestCode.error, 'validation_failed')
              ? t('auth.email.invalid')
              : requestErrorMessage
          }
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          value={text}
          onChangeText={(changedText) => {
            setText(changedText);
            requestCode.reset();
          }}
          onSubmitEditing={sendCode}
        />
      </SignInLayout>
      {requestCode.isPending && <SlowNotice onRetry={sendCode} />}
    </>
  );
}
