// Every colour, for light and dark. Each text colour keeps 4.5:1 contrast on the surfaces it is drawn on.
const light = {
  scheme: 'light' as 'light' | 'dark',
  ground: '#EDEAE4',
  /** The top of a header's gradient. */
  wash: '#E3DDD5',
  card: '#FFF8EC',
  /** A sunken patch on a card: a date pill, today's cell, the chosen tab. */
  well: '#F7ECDF',
  /** An unchosen chip or a track, on the ground. */
  chip: '#E4DDD4',
  line: '#E8DCCB',
  outline: '#CFC2B2',
  text: '#1A1A2E',
  quiet: '#5C544A',
  wood: '#6B4226',
  hand: '#7D5A33',
  accent: '#A24E33',
  danger: '#A83A33',
  /** Sundays and public holidays. */
  holiday: '#BE2A2A',
  /** Income, and whatever else is good news. */
  good: '#3F6C2D',
  /** Text and icons on a wood, accent, danger or text-coloured fill. */
  onFill: '#FFF8EC',
  backdrop: 'rgba(26, 26, 46, 0.45)',
  cardShadow: '0 1px 3px rgba(107, 66, 38, 0.10)',
  floatShadow: '0 6px 18px rgba(107, 66, 38, 0.24)',
  personal: '#3D5F9E',
  spaces: [
    '#3F6C2D',
    '#8A4468',
    '#7A5C17',
    '#1F6B6B',
    '#5B4B9E',
    '#AB420A',
    '#3B4252',
    '#9226A3',
    '#B81D55',
    '#5E2A18',
  ],
};

export type Colours = typeof light;

const dark: Colours = {
  scheme: 'dark',
  ground: '#12151A',
  wash: '#222120',
  card: '#231F1A',
  well: '#332B22',
  chip: '#25231F',
  line: '#373027',
  outline: '#52452F',
  text: '#F0EDE8',
  quiet: '#ABA59B',
  wood: '#C9A375',
  hand: '#C9A375',
  accent: '#E0957A',
  danger: '#E0786E',
  holiday: '#FF8078',
  good: '#8BC470',
  onFill: '#12151A',
  backdrop: 'rgba(4, 5, 8, 0.72)',
  cardShadow: '0 1px 3px rgba(4, 5, 8, 0.30)',
  floatShadow: '0 6px 18px rgba(4, 5, 8, 0.55)',
  personal: '#85A4D6',
  spaces: [
    '#8BC470',
    '#D79BBA',
    '#D9B776',
    '#74C2BE',
    '#B2A4E6',
    '#F5944A',
    '#CDD5E0',
    '#E283F2',
    '#FF7592',
    '#B8937C',
  ],
};

export const PALETTES = { light, dark };

export type Tone = 'text' | 'quiet' | 'wood' | 'hand' | 'accent' | 'danger' | 'holiday' | 'good' | 'onFill';

/** A space's colour for this reader, or Personal's when there is no space. */
export function colourOf(palette: Colours, space: { colour: number } | null | undefined): string {
  return space ? palette.spaces[space.colour % palette.spaces.length]! : palette.personal;
}

/** A faint patch of a six-digit colour, to set that colour's own text on. */
export function tintOf(colour: string): string {
  return `${colour}1A`;
}
