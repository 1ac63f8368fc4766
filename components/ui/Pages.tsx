// The frames of a tab and of a page pushed above the tabs.
import { router, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, COLUMN, GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { IconButton } from './Button';
import { Inert } from './Inert';
import { KeyboardSafe } from './KeyboardSafe';
import { PageBody, type BodyProps } from './PageBody';
import { Txt } from './Txt';
import { Wash } from './Wash';
import { TextCeiling, useTextRoom } from './text-size';

/** `<BannerSlot value={<Banner … />}>` shows that node under the header of every page inside it. */
export const BannerSlot = createContext<ReactNode>(null);

/** Back, or Home when the screen was opened by a link and has no history. */
export function goBackOrHome(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** How far the top of the floating tab pill is from the bottom of the screen. */
export function usePillClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, GAP.md) + SIZE.tabPill;
}

interface PageProps extends BodyProps {
  title: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays under the title while the content scrolls: filter chips, a segmented switch. */
  toolbar?: ReactNode;
}

/** Apart from the frame, so that a change of focus redraws nothing inside it. */
function InertUnlessFocused({ children }: { children: ReactNode }): ReactNode {
  return <Inert when={!useIsFocused()}>{children}</Inert>;
}

function PageFrame({
  head,
  toolbar,
  clearance,
  ...body
}: Omit<PageProps, 'title'> & { head: ReactNode; clearance: number }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const banner = useContext(BannerSlot);
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <InertUnlessFocused>
      <KeyboardSafe style={[sides, { backgroundColor: usePalette().ground }]}>
        <View style={{ paddingTop: top }}>
          <Wash hold={0.7} />
          <View style={styles.header}>
            <TextCeiling value={BAR_TEXT_SCALE}>
              {head}
              {toolbar}
              {banner}
            </TextCeiling>
          </View>
        </View>
        <PageBody clearance={clearance} {...body} />
      </KeyboardSafe>
    </InertUnlessFocused>
  );
}

/**
 * `line` is the handwritten line under the title. On a narrow screen it runs on under the buttons,
 * and where text is large it makes way for a toolbar. A narrow page with a toolbar has a smaller title.
 */
export function TabPage({ title, line, actions, ...rest }: PageProps & { line: string }): ReactNode {
  const { narrow, cramped } = useTextRoom();
  const handwritten = !(cramped && rest.toolbar) && <Txt variant="hand">{line}</Txt>;
  const head = (
    <View style={!narrow && styles.tabBar}>
      <View style={[styles.bar, narrow && styles.wrapping]}>
        <View style={narrow ? styles.whole : styles.titles}>
          <Txt
            variant={narrow && rest.toolbar ? 'subtitle' : 'title'}
            maxFontSizeMultiplier={TYPE_SCALE.title.maxScale}
            role="heading"
            aria-level={1}
          >
            {title}
          </Txt>
          {!narrow && handwritten}
        </View>
        {actions}
      </View>
      {narrow && handwritten}
    </View>
  );
  return <PageFrame head={head} clearance={usePillClearance()} {...rest} />;
}

/** With `typedTitle` the title is a person's own words, and is set in the system font. */
export function PushedPage({ title, typedTitle, actions, ...rest }: PageProps & { typedTitle?: boolean }): ReactNode {
  const { t } = useTranslation();
  const head = (
    <View style={styles.bar}>
      <IconButton raised icon={ChevronLeft} label={t('common.back')} onPress={goBackOrHome} />
      <Txt
        variant={typedTitle ? 'name' : 'subtitle'}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        style={[styles.titles, styles.pushedTitle]}
      >
        {title}
      </Txt>
      {actions}
    </View>
  );
  return <PageFrame head={head} clearance={useSafeAreaInsets().bottom} {...rest} />;
}

const styles = StyleSheet.create({
  header: { ...COLUMN, gap: GAP.xs, paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  tabBar: { paddingTop: GAP.xs },
  wrapping: { flexWrap: 'wrap', minHeight: SIZE.touch, alignContent: 'center', marginTop: -GAP.xs },
  titles: { flex: 1 },
  whole: { flexGrow: 1, flexShrink: 1 },
  pushedTitle: { marginLeft: GAP.xs },
});
