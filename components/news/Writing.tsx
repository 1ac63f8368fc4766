// A post's or a comment's author, time and text.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment, Post } from '@core/news';
import type { HouseholdSpace } from '@core/sync';
import { Emblem, Txt, useTextRoom } from '@/components/ui';
import { colourOf, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalDay } from '@/hooks/useNow';
import { momentText } from '@/lib/i18n/format';

interface WritingProps {
  of: Post | Comment;
  space: HouseholdSpace;
  action?: ReactNode;
  /** Cuts the text short, for a list. */
  lines?: number;
}

export function Writing({ of, space, action, lines }: WritingProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { cramped } = useTextRoom();
  const name = space.members.find(({ userId }) => userId === of.authorId)?.displayName ?? t('common.formerMember');
  const when = momentText(of.createdAt, useLocalDay());
  return (
    <>
      <View style={styles.head}>
        {!cramped && <Emblem of={name} colour={colourOf(palette, space)} />}
        <View style={styles.words}>
          <Txt variant="strong">{name}</Txt>
          <Txt variant="caption">{'editedAt' in of && of.editedAt ? t('news.edited', { when }) : when}</Txt>
        </View>
        {action}
      </View>
      <Txt numberOfLines={lines} selectable={!lines}>
        {of.body}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  words: { flex: 1 },
});
