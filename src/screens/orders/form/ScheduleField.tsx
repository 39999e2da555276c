import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useServiceContext } from '@/hooks/useServiceContext';
import { formatDay } from '@/i18n/format';
import { useTheme } from '@/theme';

import type { OrderFormValues } from './orderForm';

/** The date is optional, so pressing the selected chip clears it. */
export function ScheduleField(): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { clock, platform } = useServiceContext();
  const {
    field: { value, onChange },
  } = useController<OrderFormValues, 'scheduledAt'>({ name: 'scheduledAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const today = dayjs(clock.now()).startOf('day');
  const presetDates = [today.toISOString(), today.add(1, 'day').toISOString()];
  const hasPickedDate = value !== null && !presetDates.includes(value);

  function confirmDate(date: Date): void {
    onChange(dayjs(date).startOf('day').toISOString());
    setIsPickerOpen(false);
  }

  return (
    <ChipRow accessibilityLabel={t('orders.form.scheduled')}>
      {presetDates.map((date) => (
        <Chip
          key={date}
          label={formatDay(date)}
          isSelected={date === value}
          onPress={() => onChange(date === value ? null : date)}
        />
      ))}
      <Chip
        icon="calendar"
        label={hasPickedDate ? formatDay(value) : t('orders.form.pickDate')}
        isSelected={hasPickedDate}
        onPress={() => (hasPickedDate ? onChange(null) : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <platform.DatePicker
          initialValue={today.toDate()}
          colorScheme={colorScheme}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ChipRow>
  );
}
