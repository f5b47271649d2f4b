import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; color: string; size?: number };

export default function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Feather name={name} color={color} size={size} aria-hidden />;
}
