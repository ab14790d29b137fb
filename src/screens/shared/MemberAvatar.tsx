import { View } from 'react-native';
import { Text } from '../../components/Text';
import { toTint } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { useStyles } from './MemberAvatar.styles';
import type { MemberLabel } from './useMemberLabels';

export function MemberAvatar({ initial, accent }: Pick<MemberLabel, 'initial' | 'accent'>) {
  const styles = useStyles();
  const { accents } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: toTint(accents[accent]) }]}>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
