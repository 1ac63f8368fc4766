// The way into Settings, in Home's header.
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';

export const SettingsButton = memo(function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton raised icon={Settings} label={t('calendar.home.settings')} onPress={() => router.push('/settings')} />
  );
});
