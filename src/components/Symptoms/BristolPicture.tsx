import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

type Ellipse = [x: number, y: number, radiusX: number, radiusY: number];

function createEllipsesPath(...ellipses: Ellipse[]): string {
  return ellipses
    .map(([x, y, radiusX, radiusY]) => {
      const arc = `a${radiusX},${radiusY} 0 1 0`;
      return `M${x - radiusX},${y}${arc} ${2 * radiusX},0${arc} ${-2 * radiusX},0Z`;
    })
    .join('');
}

const FORMED_PATH = 'M11 9C22 7 34 7 45 9C54 10 54 23 45 24C34 25 22 25 11 24C2 23 2 10 11 9Z';

// prettier-ignore
const PATHS_BY_TYPE: Record<number, { outline: string; detail?: string }> = {
  1: { outline: createEllipsesPath([9, 20, 4.5, 4], [19, 10, 4, 4], [27, 22, 5, 4.5], [36, 11, 4.5, 4], [46, 20, 4, 4]) },
  2: {
    outline: createEllipsesPath([10, 17, 7, 6.5], [19, 13, 7, 7], [23, 20, 7, 6], [31, 13, 7, 6.5], [37, 19, 7, 7], [46, 15, 7, 6.5]),
    detail: 'M13 13Q18 16 16 21M24 10Q27 15 23 17M31 21Q30 16 35 14M41 12Q40 16 44 18',
  },
  3: { outline: FORMED_PATH, detail: 'M15 9L17 13L15 16M24 24L26 20L24 17M33 8L31 12L34 15M42 24L40 20L43 17' },
  4: { outline: 'M6 16C13 6 22 8 30 12C37 15 41 14 46 10C51 7 56 13 51 18C43 27 34 25 26 21C20 18 16 19 12 23C7 27 2 21 6 16Z' },
  5: { outline: createEllipsesPath([12, 20, 9, 6], [28, 10, 9, 6], [43, 21, 10, 6.5]) },
  6: {
    outline: 'M5 20L9 17L8 12L14 13L17 7L22 10L27 6L30 11L36 8L38 13L45 11L45 16L51 19L46 22L45 26L38 24L34 28L29 24L23 27L19 23L12 26L11 22Z',
    detail: 'M17 17L20 16M27 19L30 20M35 16L38 18',
  },
  7: {
    outline: `M3 22C3 17 12 18 17 16C24 13 29 17 36 16C45 14 54 18 52 23C50 28 40 25 33 28C26 30 22 26 15 27C8 28 3 26 3 22ZM28 2C31 6 32 8 31 10C30 13 26 13 25 10C24 8 25 6 28 2Z`,
    detail: 'M14 22Q20 20 25 22M32 22Q37 20 42 21',
  },
};

export default function BristolPicture({ type }: { type: number }): ReactElement {
  const colors = useColors();
  const { outline, detail } = PATHS_BY_TYPE[type];
  return (
    <Svg width={49} height={28} viewBox="0 0 56 32">
      <Path d={outline} fill={colors.caution} />
      {detail && (
        <Path d={detail} fill="none" stroke={colors.card} strokeWidth={1.3} strokeLinecap="round" />
      )}
    </Svg>
  );
}
