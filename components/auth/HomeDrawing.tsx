// The first screen's picture: a house whose front is a calendar, with everyone's colours on it.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { tintOf } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';

const [WIDTH, HEIGHT] = [280, 180];
const TODAY = 6;

export function HomeDrawing({ height }: { height: number }): ReactNode {
  const { card, well, line, outline, wood, accent, personal, spaces, scheme } = usePalette();
  const [green, plum, ochre, teal] = spaces as [string, string, string, string];
  const days = [[], [personal], [], [green, plum], [ochre], [], [green, personal], [], [], [teal], [], [green]];
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={52} cy={46} r={26} fill={tintOf(accent)} />
        {scheme === 'dark' ? (
          <Path d="M55 32a14 14 0 1 0 10 20 12 12 0 0 1-10-20Z" fill={ochre} />
        ) : (
          <Circle cx={52} cy={46} r={14} fill={accent} opacity={0.45} />
        )}
        <Ellipse cx={140} cy={170} rx={132} ry={8} fill={tintOf(wood)} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d="M183 18q-5-6 2-9t9-6" fill="none" stroke={outline} strokeWidth={2.5} />
          <Rect x={174} y={25} width={17} height={34} rx={3} fill={wood} />
          <Path d="M78 74 140 24l62 50v86a10 10 0 0 1-10 10H88a10 10 0 0 1-10-10Z" fill={card} stroke={outline} />
          <Path d="M68 80 140 21l72 59" fill="none" stroke={accent} strokeWidth={9} />
          <Path d="M140 68c-14-9-9-19 0-13 9-6 14 4 0 13Z" fill={accent} />
          <Ellipse cx={240} cy={122} rx={20} ry={29} fill={green} opacity={0.8} />
          <Path d="M240 169v-46m0 19 8-8m-8 0-7-7" fill="none" stroke={wood} strokeWidth={3} />
          <Path d="M30 170a13 13 0 0 1 8-22 16 16 0 0 1 29 5 10 10 0 0 1 1 17Z" fill={green} opacity={0.55} />
        </G>
        {days.map((dots, index) => {
          const [x, y] = [90 + (index % 4) * 26, 84 + Math.floor(index / 4) * 26];
          return (
            <G key={index}>
              <Rect
                x={x}
                y={y}
                width={22}
                height={22}
                rx={6}
                fill={well}
                stroke={index === TODAY ? accent : line}
                strokeWidth={index === TODAY ? 2 : 1}
              />
              {dots.map((colour, nth) => (
                <Circle key={colour} cx={x + 11 + (nth * 2 + 1 - dots.length) * 3.8} cy={y + 11} r={3} fill={colour} />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
