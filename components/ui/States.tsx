// What stands in for content: nothing yet, still loading, or failed.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { explainError } from '@/lib/i18n/explain';
import type { OfferedAction } from './Banner';
import { Button } from './Button';
import { Glyph, type IconShape } from './Glyph';
import { Medallion } from './Medallion';
import { Txt } from './Txt';

interface EmptyNoteProps {
  icon?: IconShape;
  title?: string;
  message: string;
  action?: OfferedAction;
  /** For inside a card, where a whole page's worth would be too much. */
  compact?: boolean;
}

export function EmptyNote({ icon, title, message, action, compact }: EmptyNoteProps): ReactNode {
  return (
    <View style={[styles.note, !compact && styles.roomy]}>
      {icon && (compact ? <Glyph icon={icon} size={SIZE.iconLg} /> : <Medallion icon={icon} />)}
      {title && (
        <Txt variant="heading" role="heading" aria-level={2} centred>
          {title}
        </Txt>
      )}
      <Txt tone="quiet" centred style={styles.message}>
        {message}
      </Txt>
      {action && (
        <Button
          small={compact}
          kind={compact ? 'secondary' : 'primary'}
          style={!compact && styles.action}
          {...action}
        />
      )}
    </View>
  );
}

export function LoadingNote(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette().wood} style={styles.loading} />;
}

export function ErrorNote({
  error,
  onRetry,
  compact,
}: {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return <EmptyNote icon={CloudAlert} message={explainError(error)} action={action} compact={compact} />;
}

interface PendingNoteProps {
  source: { error: unknown; retry: () => void };
  compact?: boolean;
}

/** For what has not arrived: why it failed, or else that it is loading. */
export function PendingNote({ source: { error, retry }, compact }: PendingNoteProps): ReactNode {
  return error ? <ErrorNote compact={compact} error={error} onRetry={retry} /> : <LoadingNote />;
}

interface BoundaryProps {
  children: ReactNode;
  /** What to draw in their place, if not the error with Retry. */
  fallback?: (retry: () => void) => ReactNode;
}

interface BoundaryState {
  fault: { error: unknown } | null;
}

/** Keeps a fault in one section from taking down the screen. React itself logs what it caught. */
export class SectionBoundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = { fault: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { fault: { error } };
  }

  override render(): ReactNode {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    const retry = (): void => this.setState({ fault: null });
    return this.props.fallback?.(retry) ?? <ErrorNote compact error={fault.error} onRetry={retry} />;
  }
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: GAP.sm, paddingVertical: GAP.sm },
  roomy: { gap: GAP.md, paddingVertical: GAP.xl },
  action: { marginTop: GAP.sm },
  message: { maxWidth: SIZE.dialog, paddingHorizontal: GAP.sm },
  loading: { padding: GAP.xxl },
});
