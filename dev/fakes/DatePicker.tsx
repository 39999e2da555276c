import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { DatePickerProps } from '@/platform';
import { fonts, radii, sizes, spacing, themes } from '@/theme';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { initialValue, colorScheme, confirmLabel, cancelLabel, onConfirm, onDismiss } = props;
  const [isoDate, setIsoDate] = useState(dayjs(initialValue).format('YYYY-MM-DD'));
  const { colors } = themes[colorScheme];

  function confirmDate(): void {
    if (isoDate) onConfirm(dayjs(`${isoDate} ${dayjs(initialValue).format('HH:mm')}`).toDate());
    else onDismiss();
  }

  return (
    <BottomSheet isVisible title="Choose a date" onClose={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={isoDate}
        onChange={(event) => setIsoDate(event.target.value)}
        style={{
          colorScheme,
          height: sizes.input,
          paddingInline: spacing.md,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.input,
          background: colors.inset,
          color: colors.text,
          font: `16px ${fonts.regular}`,
        }}
      />
      <Button label={confirmLabel} onPress={confirmDate} />
      <Button label={cancelLabel} variant="secondary" onPress={onDismiss} />
    </BottomSheet>
  );
}
