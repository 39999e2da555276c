import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevControls } from '../devControls';
import { useIsPanelOpen } from './panelState';

export function ToolbarStrip(): ReactElement {
  const insets = useSafeAreaInsets();
  const isAirplaneModeOn = useDevControls((controls) => controls.isAirplaneModeOn);
  const airplaneColor = isAirplaneModeOn ? 'accent' : 'muted';

  return (
    <Row testID="dev-toolbar" justify="space-between" style={{ paddingTop: insets.top }}>
      <Touchable
        aria-label="Dev tools"
        style={styles.button}
        onPress={() => useIsPanelOpen.setState(true)}
      >
        <Text variant="badge" color="muted">
          Dev tools
        </Text>
        <Icon name="chevron-down" size={10} color="muted" />
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Airplane mode"
        aria-checked={isAirplaneModeOn}
        style={styles.button}
        onPress={() => useDevControls.setState({ isAirplaneModeOn: !isAirplaneModeOn })}
      >
        <Icon name="plane" size={12} color={airplaneColor} />
        <Text variant="badge" color={airplaneColor}>
          {isAirplaneModeOn ? 'Airplane mode on' : 'Off'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.lg,
  },
});
