import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { createThemedStyles, spacing } from '@/theme';
import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImeiSection } from './ImeiSection';
import { LoginSection } from './LoginSection';
import { useIsPanelOpen } from './panelState';
import { PermissionSection } from './PermissionSection';
import { ScenarioSection } from './ScenarioSection';

function closePanel(): void {
  useIsPanelOpen.setState(false);
}

export function ToolbarPanel(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={closePanel}>
      <Column fill gap="none" style={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading">
            Dev tools
          </Text>
          <IconButton icon="xmark" accessibilityLabel="Close dev tools" onPress={closePanel} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          <LoginSection onSignedIn={closePanel} />
          <ScenarioSection />
          {Platform.OS === 'web' && <PermissionSection />}
          <ImeiSection />
        </ScrollView>
      </Column>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));
