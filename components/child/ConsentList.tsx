// The statements that a guardian agrees to, each with its own box.
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { CONSENT_STATEMENTS, type ConsentStatement } from '@core/child';
import { Card, Field, Hairline, TickBox, Txt } from '@/components/ui';
import { GAP } from '@/constants';

interface ConsentListProps {
  agreed: readonly ConsentStatement[];
  onChange: (agreed: ConsentStatement[]) => void;
  error: string | undefined;
}

export function ConsentList({ agreed, onChange, error }: ConsentListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('child.register.consent')} hint={t('child.register.checkNext')} error={error}>
      <Card style={styles.card}>
        {CONSENT_STATEMENTS.map((statement, index) => {
          const label = t(`child.consent.${statement}`);
          const checked = agreed.includes(statement);
          const flip = (): void =>
            onChange(checked ? agreed.filter((one) => one !== statement) : [...agreed, statement]);
          return (
            <Fragment key={statement}>
              {index > 0 && <Hairline />}
              <View style={styles.row}>
                <TickBox label={label} checked={checked} onChange={flip} />
                <Pressable aria-hidden tabIndex={-1} onPress={flip} style={styles.words}>
                  <Txt variant="quiet" tone="text">
                    {label}
                  </Txt>
                </Pressable>
              </View>
            </Fragment>
          );
        })}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, marginLeft: -GAP.sm, paddingVertical: GAP.xs },
  words: { flex: 1, paddingVertical: GAP.sm },
});
