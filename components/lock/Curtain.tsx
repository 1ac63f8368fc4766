// The opaque ground that stands in front of the app. It never fades in: the switcher takes its picture at once.
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Medallion, Wash } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';

export function Curtain({ marked, children }: { marked: boolean; children: ReactNode }): ReactNode {
  const { ground } = usePalette();
  return (
    <View testID="curtain" style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <Wash />
      {marked && (
        <View style={styles.centre}>
          <Medallion icon={LockKeyhole} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
