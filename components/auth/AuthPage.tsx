// The frame of each sign-in step: a picture, a title and a handwritten line, centred above a narrow column.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, KeyboardSafe, Txt, useDismissKey, Wash } from '@/components/ui';
import { GAP, SIZE } from '@/constants';

interface AuthPageProps {
  picture: ReactNode;
  title: string;
  line: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthPage({ picture, title, line, onBack, children }: AuthPageProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useDismissKey(onBack !== undefined, () => onBack?.());
  return (
    <KeyboardSafe>
      <Wash />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + GAP.lg }]}
      >
        {onBack && (
          <IconButton raised icon={ChevronLeft} label={t('common.back')} onPress={onBack} style={styles.back} />
        )}
        <View style={styles.head}>
          {picture}
          <Txt variant={onBack ? 'title' : 'hero'} role="heading" aria-level={1} centred style={styles.title}>
            {title}
          </Txt>
          <Txt variant="hand" centred style={styles.line}>
            {line}
          </Txt>
        </View>
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.xl, padding: GAP.xl },
  back: { position: 'absolute', top: GAP.md, left: GAP.lg, zIndex: 1 },
  head: { alignItems: 'center', alignSelf: 'stretch' },
  title: { marginTop: GAP.md },
  line: { alignSelf: 'stretch' },
  column: { width: '100%', maxWidth: SIZE.dialog, gap: GAP.md },
});
