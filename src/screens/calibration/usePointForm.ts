import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { RemediationKey } from '@/api/types';
import {
  type CalibratedSensor,
  type CalibrationPoint,
  getSensorKind,
  insertPoint,
  predictNextVolume,
  validatePoints,
} from '@/domain/calibration';
import { parseNumberInput } from '@/domain/numbers';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { i18n } from '@/i18n';
import { getErrorCodeMessage } from '@/i18n/errorMessages';
import { formatUngroupedNumber } from '@/i18n/format';
import {
  saveCalibrationPoint,
  type SensorReference,
} from '@/services/calibrations/calibrationPoints';
import { readSensor } from '@/services/calibrations/readSensor';

export type PointTexts = Record<keyof CalibrationPoint, string>;

export interface PointForm {
  control: Control<PointTexts>;
  hasChanges: boolean;
  hasRawValue: boolean;
  isPending: boolean;
  error: Error | null;
  /** Why the last read of the tracker gave no value. */
  remediationKey: RemediationKey | null;
  readRawValue: () => void;
  savePoint: () => void;
  readAndSavePoint: () => Promise<void>;
}

function parsePoint(texts: PointTexts): CalibrationPoint | null {
  const rawValue = parseNumberInput(texts.rawValue);
  const referenceValue = parseNumberInput(texts.referenceValue);
  return rawValue === null || referenceValue === null ? null : { rawValue, referenceValue };
}

function buildSchema(
  sensor: CalibratedSensor,
  points: CalibrationPoint[],
): z.ZodType<PointTexts, PointTexts> {
  const numberText = z
    .string()
    .refine((text) => parseNumberInput(text) !== null, i18n.t('calibration.invalidNumber'));
  return z
    .object({ referenceValue: numberText, rawValue: numberText })
    .superRefine((texts, context) => {
      const point = parsePoint(texts);
      const errorCode = point && validatePoints(sensor, insertPoint(sensor, points, point));
      if (!errorCode) return;
      const path = [errorCode === 'calibration_raw_order' ? 'rawValue' : 'referenceValue'];
      context.addIssue({ code: 'custom', path, message: getErrorCodeMessage(errorCode) });
    });
}

export function usePointForm(reference: SensorReference, points: CalibrationPoint[]): PointForm {
  const { playHaptic } = usePlatform();
  const reading = useServiceMutation(readSensor);
  const saving = useServiceMutation(saveCalibrationPoint);
  const volume = getSensorKind(reference.sensor) === 'fuel' ? predictNextVolume(points) : null;
  const { control, formState, handleSubmit, reset, setValue, trigger } = useForm<PointTexts>({
    values: { rawValue: '', referenceValue: volume === null ? '' : formatUngroupedNumber(volume) },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(buildSchema(reference.sensor, points)),
    mode: 'onTouched',
  });

  function finishSave(): void {
    Keyboard.dismiss();
    playHaptic('success');
    reading.reset();
    reset(undefined, { keepDirtyValues: false });
  }

  function savePoint(): void {
    void handleSubmit((texts) => {
      const point = parsePoint(texts);
      if (point) saving.mutate({ ...reference, point }, { onSuccess: finishSave });
    })();
  }

  function readRawValue(onRead?: () => void): void {
    reading.mutate(reference, {
      onSuccess: ({ rawValue }) => {
        if (rawValue === null) return;
        const options = { shouldDirty: true, shouldValidate: true };
        setValue('rawValue', formatUngroupedNumber(rawValue), options);
        onRead?.();
      },
    });
  }

  async function readAndSavePoint(): Promise<void> {
    if (await trigger('referenceValue', { shouldFocus: true })) readRawValue(savePoint);
  }

  return {
    control,
    hasChanges: Object.keys(formState.dirtyFields).length > 0,
    hasRawValue: useWatch({ control, name: 'rawValue', compute: (text) => text.trim() !== '' }),
    isPending: reading.isPending || saving.isPending,
    error: saving.error ?? reading.error,
    remediationKey: reading.data?.remediationKey ?? null,
    readRawValue: () => readRawValue(),
    savePoint,
    readAndSavePoint,
  };
}
