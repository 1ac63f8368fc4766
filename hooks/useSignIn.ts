// The steps of signing in: choose a provider, then for a newcomer a profile, or for a child a guardian's link code.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileInput, Provider, ProviderProof } from '@core/account';
import { isApiError } from '@core/api-error';
import { useRuntime } from '@/contexts/RuntimeContext';
import { signIn, signInToSample, signInWithLinkCode } from '@/lib/api/sign-in';
import { obtainProof } from '@/lib/auth/proof';

/** Whose sign-in is under way. `localName` is set only in local mode. */
export interface Applicant {
  proof: ProviderProof;
  localName?: string;
}

export type SignInStep = { name: 'welcome' } | ({ name: 'profile' | 'guardian' } & Applicant);

export interface SignInFlow {
  step: SignInStep;
  start(provider: Provider, localName?: string): Promise<void>;
  register(applicant: Applicant, profile: ProfileInput): Promise<void>;
  redeem(applicant: Applicant, code: string): Promise<void>;
  openSample(): Promise<void>;
  startOver(): void;
}

export function useSignIn(): SignInFlow {
  const { session } = useRuntime();
  const { i18n } = useTranslation();
  const [step, setStep] = useState<SignInStep>({ name: 'welcome' });

  async function logIn({ proof, localName }: Applicant, profile?: ProfileInput): Promise<void> {
    try {
      await session.begin(await signIn(proof, profile));
    } catch (error) {
      if (!isApiError(error, 'profile_required', 'link_code_required')) throw error;
      setStep({ name: error.code === 'profile_required' ? 'profile' : 'guardian', proof, localName });
    }
  }

  async function start(provider: Provider, localName?: string): Promise<void> {
    const proof = await obtainProof(provider, localName);
    if (proof) await logIn({ proof, localName });
  }

  /** A provider's token lasts minutes. If it ran out while the form was open, ask for a new one and keep the form. */
  async function withLiveProof(applicant: Applicant, send: (applicant: Applicant) => Promise<void>): Promise<void> {
    try {
      await send(applicant);
    } catch (error) {
      if (!isApiError(error, 'bad_provider_token')) throw error;
      const proof = await obtainProof(applicant.proof.provider, applicant.localName);
      if (!proof) return;
      setStep((current) => ({ ...current, proof }));
      await send({ ...applicant, proof });
    }
  }

  return {
    step,
    start,
    register: (applicant, profile) => withLiveProof(applicant, (live) => logIn(live, profile)),
    redeem: (applicant, code) =>
      withLiveProof(applicant, async ({ proof }) => session.begin(await signInWithLinkCode(proof, code))),
    openSample: async () => session.begin(await signInToSample(i18n.language)),
    startOver: () => setStep({ name: 'welcome' }),
  };
}
