import { useEffect, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { fetchMailedCodes, type MailedCode } from '../mail/inboxClient';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';
import { PanelButton } from './PanelButton';
import { panelStyles } from './panelStyles';
import type { SessionControls } from './sessionControls';
import { useAsyncAction } from './useAsyncAction';

const POLL_INTERVAL_MS = 1500;
const SHOWN_CODE_COUNT = 3;

/** Null while the inbox does not answer. */
function useMailedCodes(inboxUrl: string): MailedCode[] | null {
  const [codes, setCodes] = useState<MailedCode[] | null>([]);
  useEffect(() => {
    const interval = setInterval(
      () => fetchMailedCodes(inboxUrl).then(setCodes, () => setCodes(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [inboxUrl]);
  return codes;
}

export function SignInSection({ controls }: { controls: SessionControls }): ReactNode {
  const codes = useMailedCodes(controls.inboxUrl);
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  return (
    <>
      <View style={panelStyles.section}>
        <Text style={panelStyles.heading}>Mailed codes</Text>
        {codes?.slice(0, SHOWN_CODE_COUNT).map(({ id, email, code }) => (
          <Text key={id} selectable style={panelStyles.text}>{`${code}  ${email}`}</Text>
        ))}
        {codes?.length === 0 && <Text style={panelStyles.hint}>No mail yet.</Text>}
        {!codes && <Text style={panelStyles.error}>No inbox answers at {controls.inboxUrl}</Text>}
      </View>
      <View style={panelStyles.section}>
        <Text style={panelStyles.heading}>Demo accounts</Text>
        {Object.values(DEMO_ACCOUNTS).map(({ nickname, email, description }) => (
          <PanelButton
            key={email}
            label={`Sign in as ${nickname}: ${description}`}
            isDisabled={isRunning}
            onPress={() => runAction(() => controls.signIn(email))}
          />
        ))}
        {errorMessage && <Text style={panelStyles.error}>{errorMessage}</Text>}
      </View>
    </>
  );
}
