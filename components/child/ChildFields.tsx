// A child's name and birth year, as their guardian types them.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { childDetailsInput, firstChildYear, type ChildDetails } from '@core/child';
import { PersonFields } from '@/components/auth/PersonFields';
import type { Draft } from '@/hooks/useDraft';
import { readBirthYear } from '@/lib/auth/birth-year';

export type TypedDetails = Record<keyof ChildDetails, string>;

/** Throws what `useAction` shows beside the fields. `storedYear` passes even if the child has since turned 14. */
export function readChildDetails({ childName, birthYear }: TypedDetails, storedYear?: number): ChildDetails {
  const thisYear = new Date().getFullYear();
  const year = readBirthYear(birthYear, thisYear);
  const fits = year !== null && (year >= firstChildYear(thisYear) || year === storedYear);
  return childDetailsInput.parse({ childName, birthYear: fits ? year : null });
}

export function ChildFields({
  draft: { values, change },
  errors,
}: {
  draft: Draft<TypedDetails>;
  errors: Record<string, string>;
}): ReactNode {
  const { t } = useTranslation();
  const last = new Date().getFullYear();
  return (
    <PersonFields
      name={{
        label: t('child.register.name'),
        error: errors.childName,
        value: values.childName,
        onChangeText: (childName) => change({ childName }),
      }}
      year={{
        error: errors.birthYear && t('child.register.yearError', { first: firstChildYear(last), last }),
        value: values.birthYear,
        onChangeText: (birthYear) => change({ birthYear }),
      }}
    />
  );
}
