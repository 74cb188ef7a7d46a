import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { TONES, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 38 }: IconTileProps): ReactNode {
  const { color, surface } = TONES[tone];
  return (
    <View
      width={size}
      height={size}
      rounded={Math.round(size * 0.3)}
      bg={surface}
      items="center"
      justify="center"
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}
