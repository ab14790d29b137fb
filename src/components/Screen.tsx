import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './Screen.styles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  /** Set to false when the content is a list that scrolls itself; it then has no padding. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Sets the footer apart on a surface, as a keyboard is. */
  hasFooterPanel?: boolean;
  /** Floats at the bottom right; the content scrolls clear of it. */
  floatingAction?: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard avoidance and scrolling. */
export function Screen(props: PropsWithChildren<ScreenFrameProps>) {
  const { title, isScrollable = true, footer, floatingAction, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {props.hasFooterPanel && (
        <View style={[styles.belowFooterPanel, { height: safeAreaPadding.paddingBottom }]} />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            kind={props.kind}
            actions={props.actions}
            onBack={props.onBack}
          />
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              Boolean(floatingAction) && styles.clearOfAction,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, props.hasFooterPanel && styles.footerPanel]}>{footer}</View>
        ) : null}
        {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
