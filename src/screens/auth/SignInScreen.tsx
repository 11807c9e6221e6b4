import { type ReactNode, useState } from 'react';

import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { ForcedTheme } from '../../theme/ThemeProvider';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  function handleCodeSent(recipient: string, newChallengeId: string) {
    setEmail(recipient);
    setChallengeId(newChallengeId);
  }

  // The artwork is a night scene, so the screen is dark in both themes.
  return (
    <ForcedTheme scheme="dark">
      {challengeId ? (
        <CodeStep
          key={challengeId}
          email={email}
          challengeId={challengeId}
          onCodeSent={handleCodeSent}
          onChangeEmail={() => setChallengeId(null)}
        />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </ForcedTheme>
  );
}
