// The deletions that the sync will not pass on without being told to, one card for each kind.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useCalendarSync } from '@/hooks/usePhoneCalendars';
import { spanText } from '@/lib/i18n/format';
import { timesIn } from '@/lib/phone-calendar/fields';
import type { PendingDeletion, DeletionDecision } from '@/lib/phone-calendar/types';

const KINDS = ['shared', 'personal', 'leftover'] as const;
const MOST_SHOWN = 5;

function PendingDeletionCard({
  kind,
  pendingDeletions,
}: {
  kind: PendingDeletion['kind'];
  pendingDeletions: PendingDeletion[];
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const answer = useAction((decision: DeletionDecision) =>
    account.calendarSync.decideDeletions(pendingDeletions, decision),
  );
  const disabled = useOffline() || answer.busy;
  const unshown = pendingDeletions.length - MOST_SHOWN;
  return (
    <Card title={t(`phoneCalendar.doubts.${kind}.title`)}>
      <Txt tone="quiet">{t(`phoneCalendar.doubts.${kind}.message`)}</Txt>
      {pendingDeletions.slice(0, MOST_SHOWN).map(({ scheduleId, fields }) => (
        <View key={scheduleId}>
          <Txt numberOfLines={2}>{fields.title || t('phoneCalendar.untitled')}</Txt>
          <Txt variant="quiet">{spanText(timesIn(fields.when))}</Txt>
        </View>
      ))}
      {unshown > 0 && <Txt variant="quiet">{t('phoneCalendar.doubts.more', { total: unshown })}</Txt>}
      <Button
        kind="secondary"
        label={t('phoneCalendar.doubts.keep')}
        disabled={disabled}
        onPress={() => answer.run('keep')}
      />
      <Button
        kind="danger"
        label={t(`phoneCalendar.doubts.${kind}.delete`)}
        disabled={disabled}
        onPress={() => answer.run('delete')}
      />
    </Card>
  );
}

export function DeletionQuestions(): ReactNode {
  const all = useCalendarSync(({ pendingDeletions }) => pendingDeletions);
  return KINDS.map((kind) => {
    const pendingDeletions = all
      .filter((pendingDeletion) => pendingDeletion.kind === kind)
      .sort((a, b) => (a.fields.when < b.fields.when ? -1 : 1));
    return (
      pendingDeletions.length > 0 && <PendingDeletionCard key={kind} kind={kind} pendingDeletions={pendingDeletions} />
    );
  });
}
