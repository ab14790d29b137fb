import { View } from 'react-native';
import type { AccentColor } from '../domain/records/category';
import { toTint } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconBadge.styles';

export interface Appearance {
  icon: IconName;
  accent: AccentColor;
}

/** The tinted icon at the start of a row. */
export function IconBadge({ icon, accent }: Appearance) {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: toTint(accents[accent]) }]}>
      <Icon name={icon} accent={accent} />
    </View>
  );
}
