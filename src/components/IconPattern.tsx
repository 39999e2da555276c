import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const PATTERN_ROWS: { icons: IconName[]; opacity: number }[] = [
  { icons: ['satellite-dish', 'truck', 'screwdriver-wrench', 'sim-card'], opacity: 0.07 },
  { icons: ['plug', 'van-shuttle', 'location-dot', 'tower-cell'], opacity: 0.045 },
];

/** Faint decoration at the top of the sign-in screen and of empty lists. */
export function IconPattern(): ReactElement {
  return (
    <View aria-hidden style={styles.pattern}>
      {PATTERN_ROWS.map(({ icons, opacity }) => (
        <Row key={opacity} justify="space-around" style={[styles.row, { opacity }]}>
          {icons.map((icon, index) => (
            <View key={icon} style={index % 2 === 0 ? styles.rotatedLeft : styles.rotatedRight}>
              <Icon name={icon} size={28} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: { height: 96 },
  rotatedLeft: { transform: [{ rotate: '-12deg' }] },
  rotatedRight: { transform: [{ rotate: '12deg' }] },
});
