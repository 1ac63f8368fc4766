// The name and colour that mark a schedule as Personal or a space's.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';
import type { Space } from '@core/space';
import { colourOf, type Colours } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useHousehold } from './useHousehold';

export interface SpaceLook {
  label: string;
  colour: string;
}

export function spaceLook(space: Space | undefined, palette: Colours, t: TFunction): SpaceLook {
  return { label: space?.name ?? t('common.personal'), colour: colourOf(palette, space) };
}

export function useSpaceLook(): (spaceId: string | null) => SpaceLook {
  const { t } = useTranslation();
  const palette = usePalette();
  const { spaces } = useHousehold();
  return useCallback(
    (spaceId) =>
      spaceLook(
        spaces.find(({ id }) => id === spaceId),
        palette,
        t,
      ),
    [spaces, palette, t],
  );
}
