import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/theme';

import { useAppTheme } from './useAppTheme';

const VIEW_BOX = { width: 78, height: 98 };
const TAG_PATH = 'M21 2H53L72 23V92H2V23Z';

interface LogoProps {
  height?: number;
}

export function Logo({ height = VIEW_BOX.height }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  const outline = { stroke: colors.text, strokeWidth: 3.5, strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX.width) / VIEW_BOX.height}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d={TAG_PATH} fill={colors.text} transform="translate(6 6)" />
        <Path d={TAG_PATH} fill={BRAND_COLORS.blue} {...outline} />
        <Circle cx={37} cy={19} r={6.5} fill={colors.surface} {...outline} />
        <Path d="M18 59L31 73L57 43" fill="none" stroke={BRAND_COLORS.white} strokeWidth={9} />
      </Svg>
    </View>
  );
}
