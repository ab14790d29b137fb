import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { useStyles } from './ScreenHeader.styles';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** A string, or a control that takes the title's position. */
  title: ReactNode;
  /** `tab` has a large title, `detail` a back button and `modal` a close button. */
  kind?: 'tab' | 'detail' | 'modal';
  actions?: ReactNode;
  /** Replaces the default, which goes back in the navigator. */
  onBack?(): void;
}

export function ScreenHeader({ title, kind = 'detail', actions, onBack }: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <View style={[styles.header, kind === 'tab' && styles.tabHeader]}>
      {kind !== 'tab' && (
        <IconButton
          icon={kind === 'modal' ? 'close' : 'chevron-left'}
          label={kind === 'modal' ? t('common.close') : t('common.back')}
          color="text"
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={kind === 'tab' ? 'title' : 'heading'} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}
