// The name and colour that mark a schedule as Personal or a space's.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { colourOf } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useHousehold } from './useHousehold';

export interface SpaceLook {
  label: string;
  colour: string;
}

export function useSpaceLook(): (spaceId: string | null) => SpaceLook {
  const { t } = useTranslation();
  const palette = usePalette();
  const { spaces } = useHousehold();
  return useCallback(
    (spaceId) => {
      const space = spaces.find(({ id }) => id === spaceId);
      return { label: space?.name ?? t('common.personal'), colour: colourOf(palette, space) };
    },
    [spaces, palette, t],
  );
}
