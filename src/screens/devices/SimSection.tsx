import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { i18n } from '@/i18n';
import { type SimInput, updateSim } from '@/services/devices/sim';

import { simSchema } from './newDeviceSchema';
import { SIM_FIELD_NAMES, SimField } from './SimField';

const FIELD_ICONS = { simPhoneNumber: 'phone', iccid: 'sim-card' } as const;

/** The server can replace a stored value but not clear it. */
function buildSchema(device: Device): typeof simSchema {
  return simSchema.superRefine((texts, context) => {
    for (const name of SIM_FIELD_NAMES) {
      if (device[name] === null || texts[name].trim() !== '') continue;
      context.addIssue({ code: 'custom', path: [name], message: i18n.t('errors.text_required') });
    }
  });
}

/** The form outlives the sheet, so closing it by accident loses nothing. */
export function SimSection({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const update = useServiceMutation(updateSim);
  const { control, handleSubmit } = useForm<Required<SimInput>>({
    values: { simPhoneNumber: device.simPhoneNumber ?? '', iccid: device.iccid ?? '' },
    resolver: zodResolver(buildSchema(device)),
    mode: 'onTouched',
  });
  if (!isTechnician) return null;

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function saveSim(input: SimInput): void {
    update.mutate({ ...input, imei: device.imei }, { onSuccess: closeSheet });
  }

  return (
    <>
      <SectionHeader
        title={t('devices.sim.title')}
        action={{
          icon: 'pen',
          label: t('devices.sim.edit'),
          accessibilityLabel: t('devices.sim.editLabel'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <ListCard>
        {SIM_FIELD_NAMES.map((name) => (
          <ListRow
            key={name}
            icon={FIELD_ICONS[name]}
            tone={device[name] === null ? 'neutral' : 'info'}
            title={device[name] ?? t('devices.sim.missing')}
            subtitle={t(`devices.sim.${name}`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon="sim-card"
        tone="info"
        title={t('devices.sim.title')}
        confirmLabel={t('common.save')}
        isLoading={update.isPending}
        error={update.error}
        onConfirm={() => void handleSubmit(saveSim)()}
        onClose={closeSheet}
      >
        {SIM_FIELD_NAMES.map((name) => (
          <SimField key={name} control={control} name={name} variant="inset" />
        ))}
      </ConfirmSheet>
    </>
  );
}
