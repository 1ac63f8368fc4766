// One Inbox item, or a folded run of them: who did what, to what, and when.
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import type { InboxItem } from '@core/inbox';
import { Card, ColourDot, ColourTag, Emblem, Tappable, Txt, type IconShape } from '@/components/ui';
import { colourOf, CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useSpace } from '@/hooks/useHousehold';
import { momentText } from '@/lib/i18n/format';
import { describeInboxItem } from '@/lib/inbox/wording';

const KIND_ICONS: Partial<Record<string, IconShape>> = { reminder: Bell, invite: UserPlus, change: RefreshCw };
const TARGET_ICONS: Partial<Record<string, IconShape>> = { schedule: CalendarDays, post: MessageCircle, space: Users };

function iconOf({ run, kind, targetType }: InboxItem): IconShape {
  return run ? Layers : (KIND_ICONS[kind] ?? TARGET_ICONS[targetType] ?? Info);
}

interface InboxRowProps {
  item: InboxItem;
  today: string;
  onOpen: (item: InboxItem) => void;
}

export const InboxRow = memo(function InboxRow({ item, today, onOpen }: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const space = useSpace(item.spaceId);
  const colour = space && colourOf(palette, space);
  const { headline, detail, stacked } = describeInboxItem(item);
  const when = momentText(item.createdAt, today);
  const spoken = [!item.read && t('inbox.unread'), headline, detail, space?.name, when].filter(Boolean).join(', ');
  return (
    <Tappable aria-label={spoken} onPress={() => onOpen(item)} style={styles.target}>
      <Card style={styles.card}>
        <Emblem of={iconOf(item)} colour={colour} />
        <View style={styles.words}>
          <Txt variant={item.read ? 'body' : 'strong'}>{headline}</Txt>
          <Txt variant="quiet">{stacked}</Txt>
          <View style={styles.foot}>
            {colour && item.title !== space.name && <ColourTag colour={colour} label={space.name} />}
            <Txt variant="caption">{when}</Txt>
          </View>
        </View>
        <View style={styles.dot}>{!item.read && <ColourDot colour={palette.accent} size={SIZE.badge} />}</View>
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: { borderRadius: CORNER.lg },
  card: { flexDirection: 'row', gap: GAP.md, padding: GAP.md },
  words: { flex: 1, gap: GAP.hair },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm, marginTop: GAP.hair },
  dot: { width: SIZE.badge, paddingTop: GAP.sm },
});
