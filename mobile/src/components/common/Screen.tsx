import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';

interface ScreenProps {
  children: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen whose child is a virtualized list. */
  isScrollable?: boolean;
}

export function Screen({ children, footer, isScrollable = true }: ScreenProps): ReactElement {
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
        style={styles.fill}
      >
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: SPACING.lg, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
});
