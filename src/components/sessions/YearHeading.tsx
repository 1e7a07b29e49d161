import type { ReactNode } from 'react';
import Svg, { Text } from 'react-native-svg';
import { font, space, useColors } from '@/theme';

const { fontFamily, letterSpacing } = font.ghost;
const HEIGHT = 64;
const FIGURES = 52;

/** Drawn as a picture: it is decoration, since each session's date is spoken with its year. */
export function YearHeading({ year }: { year: number }): ReactNode {
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Text
        x={space.lg}
        y={HEIGHT - space.sm}
        fill={useColors().ghost}
        fontFamily={fontFamily}
        fontSize={FIGURES}
        letterSpacing={letterSpacing}
      >
        {year}
      </Text>
    </Svg>
  );
}
