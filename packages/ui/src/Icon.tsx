import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type Color } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Always beside words, so screen readers skip it. */
export function Icon({ name, color = 'muted', size = 20 }: Props) {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
