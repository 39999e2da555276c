import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, StyleSheet, Text, TouchableOpacity, View } from 'react-native';

import type { DatePickerProps } from '@/platform';
import { fixedColors, radii, sizes, spacing, themes, typography } from '@/theme';

// The library's component reopens the dialog, and loses the selection, when a callback changes.
function AndroidDatePicker({ initialValue, onConfirm, onDismiss }: DatePickerProps): null {
  const [value] = useState(initialValue);
  const confirmDate = useEffectEvent(onConfirm);
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

// iOS has only an inline calendar, with no dialog or buttons of its own.
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { initialValue, colorScheme, confirmLabel, cancelLabel, onConfirm, onDismiss } = props;
  const [value, setValue] = useState(initialValue);
  const { colors } = themes[colorScheme];
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={value}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            onValueChange={(_event, date) => setValue(date)}
          />
          <View style={styles.actions}>
            <TouchableOpacity accessibilityRole="button" style={styles.action} onPress={onDismiss}>
              <Text style={[typography.button, { color: colors.muted }]}>{cancelLabel}</Text>
            </TouchableOpacity>
            <TouchableOpacity
              accessibilityRole="button"
              style={styles.action}
              onPress={() => onConfirm(value)}
            >
              <Text style={[typography.button, { color: colors.accent }]}>{confirmLabel}</Text>
            </TouchableOpacity>
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.scrim,
  },
  dialog: { borderRadius: radii.card, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xl },
});
