// The choice between editor and viewer, with what the chosen role may do.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteInput, type Invite } from '@core/space';
import { ChipGroup, Field } from '@/components/ui';

interface RoleFieldProps {
  label: string;
  value: Invite['role'];
  onChange(role: Invite['role']): void;
}

export function RoleField(choice: RoleFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = inviteInput.shape.role.options.map((value) => ({ value, label: t(`space.role.${value}`) }));
  return (
    <Field label={choice.label} hint={t(`space.about.${choice.value}`)}>
      <ChipGroup options={options} {...choice} />
    </Field>
  );
}
