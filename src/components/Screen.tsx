import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { IconPattern } from './IconPattern';
import { ScreenScrollView } from './ScreenScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** The primary action, pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves both to them, as a list needs. */
  layout?: 'scroll' | 'fill';
  hasIconPattern?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  hasIconPattern = false,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasIconPattern && <IconPattern />}
      {header}
      {layout === 'scroll' ? (
        <ScreenScrollView ref={scrollRef} footerHeight={footer ? footerHeight : undefined}>
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
