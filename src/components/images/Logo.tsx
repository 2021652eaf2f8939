import { LOGO_PATHS, LOGO_SIZE } from '@lintel/theme';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../themes';

export function Logo(): ReactElement {
  const { accent } = usePalette();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} aria-hidden>
      {LOGO_PATHS.map(path => (
        <Path key={path} d={path} fill={accent} />
      ))}
    </Svg>
  );
}
