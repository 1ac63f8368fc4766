// Offers creating or joining a space to an adult who is in none.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Txt } from '@/components/ui';
import { GAP } from '@/constants';
import { useAccountState, useIsChild, useOffline } from '@/hooks/useHousehold';

export function SpaceOffer(): ReactNode {
  const { t } = useTranslation();
  const alone = useAccountState(({ loaded, household }) => loaded && household.spaces.length === 0);
  const offline = useOffline();
  if (useIsChild() || !alone) return null;
  return (
    <Card title={t('calendar.home.offer.title')}>
      <Txt variant="quiet">{t('calendar.home.offer.message')}</Txt>
      <View style={styles.choices}>
        <Button
          small
          disabled={offline}
          label={t('calendar.home.offer.create')}
          onPress={() => router.push('/space/new')}
        />
        <Button
          small
          kind="secondary"
          disabled={offline}
          label={t('calendar.home.offer.join')}
          onPress={() => router.push('/space/join')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.sm } });
