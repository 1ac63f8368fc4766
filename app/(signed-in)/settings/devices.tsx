// Settings → Devices.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRows } from '@/components/settings/DeviceRows';
import { OwnerProof } from '@/components/settings/OwnerProof';
import { PushedPage } from '@/components/ui';

export default function DevicesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('account.devices.title')}>
      <OwnerProof>
        <DeviceRows />
      </OwnerProof>
    </PushedPage>
  );
}
