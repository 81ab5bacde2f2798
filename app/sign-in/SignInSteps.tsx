import { type ReactElement, useState } from 'react';

import { StepLayout } from '@/components/StepLayout';
import { IconButton } from '@/components/ui/IconButton';
import type { InactiveAccount } from '@/lib/auth/accounts';

import { AppIntroduction } from './AppIntroduction';
import { CodeStep } from './CodeStep';
import { CurrentUserIntroduction } from './CurrentUserIntroduction';
import { EmailForm } from './EmailForm';
import { UnsyncedChangesBanner } from './UnsyncedChangesBanner';

interface SignInStepsProps {
  initialEmail: string;
  inactiveAccounts: InactiveAccount[];
  /** Set when the screen covers a signed-in user's work. */
  onClose?: () => void;
}

export function SignInSteps({
  initialEmail,
  inactiveAccounts,
  onClose,
}: SignInStepsProps): ReactElement {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState(initialEmail);

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setStep('code');
  }

  if (step === 'code') {
    return <CodeStep email={email} onBack={() => setStep('email')} onSignedIn={onClose} />;
  }

  return (
    <StepLayout
      navigationButton={onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    >
      {onClose ? <CurrentUserIntroduction initialEmail={initialEmail} /> : <AppIntroduction />}
      {inactiveAccounts.map((account) => (
        <UnsyncedChangesBanner key={account.id} account={account} count={account.unsyncedCount} />
      ))}
      <EmailForm initialEmail={email} onContinue={showCodeStep} />
    </StepLayout>
  );
}
