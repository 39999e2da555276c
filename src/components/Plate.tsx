import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing } from '@/theme';

import { Text } from './Text';

export const Plate = memo(function Plate({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plate}>
      <View style={styles.stripe} />
      <Text variant="monospace" color="onPaper" maxFontSizeMultiplier={1.4} style={styles.text}>
        {plate}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.plate,
    borderWidth: 1,
    borderColor: fixedColors.paperBorder,
    backgroundColor: fixedColors.paper,
  },
  stripe: { width: 7, backgroundColor: fixedColors.primary },
  text: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 1 },
});
