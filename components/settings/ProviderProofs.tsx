// Buttons that sign in with a provider and hand over its proof, for someone who is already signed in.
import { useState, type ReactNode } from 'react';
import type { Provider, ProviderProof } from '@core/account';
import { isApiError } from '@core/api-error';
import { LocalNameField } from '@/components/auth/LocalNameField';
import { ProviderButton } from '@/components/auth/ProviderButton';
import { Banner, FieldError, PendingNote, Txt } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSignInOptions } from '@/hooks/useSignInOptions';
import { localIdentityInput, obtainProof } from '@/lib/auth/proof';
import { explainRejection } from '@/lib/i18n/explain';

interface ProviderProofsProps {
  /** Offered where the server and the device both have them. */
  among: readonly Provider[];
  heading?: string;
  /** What to say when none of them is offered. */
  whenNone?: string;
  /** What to say when the server does not accept the proof. */
  whenRefused?: string;
  /** `obtain` shows the chosen provider's sign-in, once however often it is called. It gives null if the person backs out. */
  onChoose(obtain: () => Promise<ProviderProof | null>): Promise<unknown>;
}

export function ProviderProofs({ among, heading, whenNone, whenRefused, onChoose }: ProviderProofsProps): ReactNode {
  const { data: options, error, retry } = useSignInOptions();
  const [name, setName] = useState('');
  const [chosen, setChosen] = useState<Provider>();
  const [verdict, setVerdict] = useState<string>();
  const { run, busy, errors } = useAction(
    async (provider: Provider) => {
      setChosen(provider);
      setVerdict(undefined);
      const localName = options?.local ? localIdentityInput.parse({ name }).name : undefined;
      let proof: Promise<ProviderProof | null> | undefined;
      await onChoose(() => (proof ??= obtainProof(provider, localName))).catch((failure: unknown) =>
        setVerdict((isApiError(failure, 'bad_provider_token') && whenRefused) || explainRejection(failure)),
      );
    },
    { name },
  );

  if (!options) return <PendingNote compact source={{ error, retry }} />;
  const providers = options.providers.filter((provider) => among.includes(provider));
  if (providers.length === 0) return whenNone && <Banner message={whenNone} />;
  return (
    <>
      {heading && (
        <Txt variant="heading" role="heading" aria-level={2}>
          {heading}
        </Txt>
      )}
      {options.local && <LocalNameField error={errors.name} value={name} onChangeText={setName} />}
      <FieldError message={verdict} />
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={busy && chosen === provider}
          onPress={() => run(provider)}
        />
      ))}
    </>
  );
}
