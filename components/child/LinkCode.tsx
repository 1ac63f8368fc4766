// A link code that waits for its child, to read out or send.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildLink } from '@core/child';
import { CodeDisplay } from '@/components/space/CodeDisplay';
import { momentText } from '@/lib/i18n/format';

export function LinkCode({ link: { code, expiresAt }, fresh }: { link: ChildLink; fresh?: boolean }): ReactNode {
  const { t } = useTranslation();
  const until = momentText(expiresAt);
  return (
    <CodeDisplay
      code={code}
      fresh={fresh}
      label={t('child.code.label')}
      note={t('child.code.terms', { until })}
      shareText={t('child.code.message', { code, until })}
    />
  );
}
