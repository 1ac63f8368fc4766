// Buttons that sign in with a provider and hand over its proof, for someone who is already signed in.
import { useState, type ReactNode } from 'react';
import type { Provider, ProviderProof } from '@core/account';
import { LocalNameField } from '@/components/auth/LocalNameField';
import { ProviderButton } from '@/components/auth/ProviderButton';
import { FieldError, PendingNote, Txt } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSignInOptions } from '@/hooks/useSignInOptions';
import { obtainProof } from '@/lib/auth/proof';
import { explainRejection } from '@/lib/i18n/explain';

interface ProviderProofsProps {
  /** Offered where the server and the device both have them. */
  among: readonly Provider[];
  heading: string;
  onProof(proof: ProviderProof): Promise<void>;
}

export function ProviderProofs({ among, heading, onProof }: ProviderProofsProps): ReactNode {
  const { data: options, error, retry } = useSignInOptions();
  const [name, setName] = useState('');
  const [chosen, setChosen] = useState<Provider>();
  const [verdict, setVerdict] = useState<string>();
  const { run, busy, errors } = useAction(
    async (provider: Provider) => {
      setChosen(provider);
      setVerdict(undefined);
      const proof = await obtainProof(provider, options?.local ? name : undefined);
      if (!proof) return;
      await onProof(proof).catch((failure: unknown) => setVerdict(explainRejection(failure)));
    },
    { name },
  );

  if (!options) return <PendingNote compact source={{ error, retry }} />;
  const providers = options.providers.filter((provider) => among.includes(provider));
  if (providers.length === 0) return null;
  return (
    <>
      <Txt variant="heading" role="heading" aria-level={2}>
        {heading}
      </Txt>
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
