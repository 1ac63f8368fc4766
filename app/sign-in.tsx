// Sign-in, and the steps that follow it for a newcomer.
import type { ReactNode } from 'react';
import { GuardianStep } from '@/components/auth/GuardianStep';
import { ProfileStep } from '@/components/auth/ProfileStep';
import { WelcomeStep } from '@/components/auth/WelcomeStep';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInRoute(): ReactNode {
  const flow = useSignIn();
  const { step } = flow;
  if (step.name === 'welcome') return <WelcomeStep flow={flow} />;
  if (step.name === 'profile') return <ProfileStep flow={flow} applicant={step} />;
  return <GuardianStep flow={flow} applicant={step} />;
}
