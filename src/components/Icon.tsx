import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { AccentColor } from '../domain/records/category';
import type { ColorName, Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
  /** Takes precedence over `color`. */
  accent?: AccentColor;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 'md', color = 'muted', accent }: IconProps) {
  const { colors, accents, iconSizes } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={accent ? accents[accent] : colors[color]}
    />
  );
}
