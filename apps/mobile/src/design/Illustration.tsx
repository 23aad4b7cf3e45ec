import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';
import { Tile } from './Tile';

/** Line drawings on a 72 by 72 grid. `shape` is filled with the surface colour, under `lines`. */
const DRAWINGS = {
  waveform: {
    shape: '',
    lines:
      'M2 35v2M9.5 20v32M17 32v8M24.5 25v22M32 35v2M39.5 14v44M47 32v8M54.5 35v2M62 33v6M69.5 35v2',
  },
  todos: {
    shape:
      'M22 8h28a10 10 0 0 1 10 10v36a10 10 0 0 1-10 10H22a10 10 0 0 1-10-10V18A10 10 0 0 1 22 8z',
    lines: 'M22 26l4 4 7-8M41 27h9M22 45l4 4 7-8M41 46h9',
  },
  spaces: {
    shape: 'M7 20a7 7 0 0 1 7-7h13l7 8h24a7 7 0 0 1 7 7v24a7 7 0 0 1-7 7H14a7 7 0 0 1-7-7z',
    lines: 'M22 39v2M29 35v10M36 31v18M43 36v8M50 39v2',
  },
  chat: {
    shape:
      'M18 11h36a10 10 0 0 1 10 10v21a10 10 0 0 1-10 10H33L20 63V52h-2A10 10 0 0 1 8 42V21a10 10 0 0 1 10-10z',
    lines: 'M22 26h28M22 37h17',
  },
  ask: {
    shape: 'M31 14c3 16 9 22 25 25-16 3-22 9-25 25-3-16-9-22-25-25 16-3 22-9 25-25z',
    lines: 'M57 8v14M50 15h14M59 55v6M56 58h6',
  },
  search: {
    shape: 'M32 9a23 23 0 1 1 0 46 23 23 0 0 1 0-46z',
    lines: 'M49 49l14 14M24 29v6M32 23v18M40 28v8',
  },
  inbox: {
    shape: 'M8 39l8-21a7 7 0 0 1 7-5h26a7 7 0 0 1 7 5l8 21v13a7 7 0 0 1-7 7H15a7 7 0 0 1-7-7z',
    lines: 'M8 39h16l4 8h16l4-8h16M27 27h18',
  },
  approvals: {
    shape: 'M36 7l24 9v18c0 15-10 25-24 31-14-6-24-16-24-31V16z',
    lines: 'M26 35l7 7 14-15',
  },
  topics: {
    shape:
      'M22 9h28a13 13 0 0 1 13 13v28a13 13 0 0 1-13 13H22A13 13 0 0 1 9 50V22A13 13 0 0 1 22 9z',
    lines: 'M33 22l-4 28M44 22l-4 28M23 31h27M22 41h27',
  },
  people: {
    shape: 'M28 12a11 11 0 1 1 0 22 11 11 0 0 1 0-22zM7 60c0-11 9-18 21-18s21 7 21 18z',
    lines: 'M48 14a10 10 0 0 1 0 19M56 44c6 3 9 9 9 16',
  },
  microphone: {
    shape: 'M36 7a11 11 0 0 1 11 11v16a11 11 0 0 1-22 0V18A11 11 0 0 1 36 7z',
    lines: 'M16 34a20 20 0 0 0 40 0M36 54v11M27 65h18',
  },
  offline: {
    shape: 'M20 55a14 14 0 0 1-2-28 18 18 0 0 1 35 2 13 13 0 0 1 0 26z',
    lines: 'M12 10l49 53',
  },
  error: { shape: 'M36 9a27 27 0 1 1 0 54 27 27 0 0 1 0-54z', lines: 'M36 23v16M36 48v1' },
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  tone?: 'primary' | 'muted';
}

export function Illustration({ name, size, tone = 'primary' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { shape, lines } = DRAWINGS[name];
  const isMuted = tone === 'muted';
  const strokeProps = {
    stroke: isMuted ? colors.textSecondary : colors.primary,
    strokeWidth: 3.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Tile size={size} backgroundColor={isMuted ? colors.fill : colors.primaryContainer}>
      <Svg width={size * 0.58} height={size * 0.58} viewBox="0 0 72 72">
        {shape !== '' && <Path d={shape} fill={colors.surface} {...strokeProps} />}
        <Path d={lines} fill="none" {...strokeProps} />
      </Svg>
    </Tile>
  );
}
