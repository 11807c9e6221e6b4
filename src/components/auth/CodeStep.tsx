import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { useRequestCode, useSignIn } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { InlineMessage } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { SlowNotice } from '../common/SlowNotice';
import { TextField } from '../common/TextField';
import { TextLink } from '../common/TextLink';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeLink } from './ResendCodeLink';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  challengeId: string;
  onCodeSent: (email: string, challengeId: string) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  challengeId,
  onCodeSent,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const requestErrorMessage = useRequestErrorMessage(requestCode.error ?? signIn.error);
  const isCodeIncorrect = hasErrorCode(signIn.error, 'code_incorrect');
  const errorMessage =
    (isCodeIncorrect && t('auth.code.incorrect')) ||
    (hasErrorCode(signIn.error, 'code_expired') && t('auth.code.expired')) ||
    requestErrorMessage;
  useHardwareBack(onChangeEmail);

  function submitCode(enteredCode: string) {
    requestCode.reset();
    signIn.mutate({ challengeId, code: enteredCode });
  }

  function changeCode(changedCode: string) {
    if (changedCode === code || signIn.isPending) return;
    setCode(changedCode);
    if (changedCode.length === CODE_LENGTH) submitCode(changedCode);
    else signIn.reset();
  }

  function resendCode() {
    if (requestCode.isPending) return;
    signIn.reset();
    requestCode.mutate(email, { onSuccess: (newId) => onCodeSent(email, newId) });
  }

  return (
    <>
      <SignInLayout
        footnote={
          <AppText variant="caption" align="center">
            {t('auth.promise')}
          </AppText>
        }
        submitButton={
          <PillButton
            label={t('auth.code.submit')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={signIn.isPending || requestCode.isPending}
            onPress={() => submitCode(code)}
          />
        }
      >
        <TextField
          readOnly
          label={t('auth.email.label')}
          value={email}
          trailing={<TextLink label={t('auth.email.change')} onPress={onChangeEmail} />}
        />
        <CodeInput
          label={t('auth.code.label')}
          value={code}
          onChange={changeCode}
          hasError={isCodeIncorrect}
        />
        <View>
          {errorMessage ? <InlineMessage tone="error" text={errorMessage} /> : null}
          <ResendCodeLink onPress={resendCode} />
        </View>
      </SignInLayout>
      {signIn.isPending && <SlowNotice onRetry={() => submitCode(code)} />}
    </>
  );
}
