import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { type CalibrationPoint, getSensorKind } from '@/domain/calibration';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { formatUngroupedNumber } from '@/i18n/format';
import {
  deleteCalibrationPoint,
  type SensorReference,
} from '@/services/calibrations/calibrationPoints';

import { formatVolume } from './calibrationText';

interface DeletePointSheetProps {
  reference: SensorReference;
  point: CalibrationPoint;
  onClose: () => void;
}

export function DeletePointSheet({
  reference,
  point,
  onClose,
}: DeletePointSheetProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useServiceMutation(deleteCalibrationPoint);
  const kind = getSensorKind(reference.sensor);
  const volume = formatVolume(point.referenceValue);
  const rawValue = formatUngroupedNumber(point.rawValue);
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t(`calibration.${kind}.deleteTitle`, { volume })}
      message={t(`calibration.${kind}.deleteMessage`, { rawValue })}
      confirmLabel={t(kind === 'fuel' ? 'common.delete' : 'common.remove')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ ...reference, point }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
