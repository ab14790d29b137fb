import type { ColorName } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, color, isDisabled, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      disabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}
