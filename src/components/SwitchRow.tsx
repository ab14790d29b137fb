import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'appearance' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      isMultiline
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={rowProps.isDisabled}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          thumbColor={colors.switchThumb}
          onValueChange={onChange}
        />
      }
    />
  );
}
