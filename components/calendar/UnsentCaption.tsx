// Says in a row that the server has not taken its schedule.
import type { ReactNode } from 'react';
import { Txt } from '@/components/ui';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { unsentText } from '@/lib/schedule/wording';

export function UnsentCaption({ unsent }: Pick<LocalSchedule, 'unsent'>): ReactNode {
  return (
    <Txt variant="caption" tone={unsent?.refusal ? 'danger' : 'quiet'}>
      {unsentText(unsent)}
    </Txt>
  );
}
