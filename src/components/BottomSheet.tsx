import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './BottomSheet.styles';
import { IconButton } from './IconButton';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

interface BottomSheetProps {
  title: string;
  /** `form` and `rows` scroll, with and without padding. `list` is a fixed height for a list. */
  layout?: 'form' | 'rows' | 'list';
  onDismiss(): void;
}

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 200;

/**
 * Is open while it is mounted. Its content renders in a portal, outside the screen's navigation
 * context, and should own the state of its text inputs.
 */
export function BottomSheet({
  title,
  layout = 'form',
  onDismiss,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useBackButton(true, onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <SheetPortal>
      {/* Not Paper's Modal: on iOS its outer layer takes the touches meant for the backdrop. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top }]}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          role="button"
          aria-label={t('common.cancel')}
          style={styles.backdrop}
          onPress={onDismiss}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            layout === 'list' && styles.listSheet,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          {layout === 'list' ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetPortal>
  );
}
