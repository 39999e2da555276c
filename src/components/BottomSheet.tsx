import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

export interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <View style={styles.sheet}>
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Row>
              {icon && <IconTile icon={icon} tone={tone} />}
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </Row>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, minHeight: sizes.touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
}));
