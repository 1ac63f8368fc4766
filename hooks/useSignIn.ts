// The steps of signing in: choose a provider, then for a newcomer a profile, or for a child a guardian's link code.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileInput, Provider, ProviderProof, SignedIn } from '@core/account';
import { localDayOf } from '@core/days';
import { isRefusal } from '@core/refusal';
import { callApi } from '@/lib/api/client';
import { obtainProof } from '@/lib/auth/proof';
import { beginSession } from '@/lib/session/session';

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
  openSample(): Promise<void>;
  startOver(): void;
}

export function useSignIn(): SignInFlow {
  const { i18n } = useTranslation();
  const [step, setStep] = useState<SignInStep>({ name: 'welcome' });

  async function logIn({ proof, localName }: Applicant, profile?: ProfileInput): Promise<void> {
    try {
      await beginSession(await callApi<SignedIn>('POST', '/auth/login', { ...proof, profile }));
    } catch (error) {
      if (!isRefusal(error, 'profile_required', 'link_code_required')) throw error;
      setStep({ name: error.code === 'profile_required' ? 'profile' : 'guardian', proof, localName });
    }
  }

  async function start(provider: Provider, localName?: string, profile?: ProfileInput): Promise<void> {
    const proof = await obtainProof(provider, localName);
    if (proof) await logIn({ proof, localName }, profile);
  }

  return {
    step,
    start,
    // A provider's token lasts minutes. If it ran out while the form was open, ask for a new one and keep the form.
    register: (applicant, profile) =>
      logIn(applicant, profile).catch((error: unknown) => {
        if (!isRefusal(error, 'bad_provider_token')) throw error;
        return start(applicant.proof.provider, applicant.localName, profile);
      }),
    async openSample() {
      const now = new Date();
      const place = { language: i18n.language, today: localDayOf(now), utcOffsetMinutes: -now.getTimezoneOffset() };
      await beginSession(await callApi<SignedIn>('POST', '/local/sample', place));
    },
    startOver: () => setStep({ name: 'welcome' }),
  };
}
