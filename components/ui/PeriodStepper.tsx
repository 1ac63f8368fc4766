// ‹ January 2027 ›
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants';
import { IconButton } from './Button';
import { Txt } from './Txt';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (by: -1 | 1) => void;
}

export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: PeriodStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Txt variant="heading" role="heading" aria-level={2} aria-live="polite" centred style={styles.title}>
        {title}
      </Txt>
      <IconButton icon={ChevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets reach into the card's padding.
  row: { flexDirection: 'row', alignItems: 'center', margin: -GAP.sm },
  title: { flex: 1 },
});
