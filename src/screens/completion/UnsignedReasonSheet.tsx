import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/TextField';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getErrorMessage } from '@/i18n/errorMessages';
import { saveUnsignedReason } from '@/services/completion/draft';
import type { OrderDetail } from '@/services/orders/orderDetail';

const COMMON_REASON_KEYS = ['absent', 'left', 'declined'] as const;

interface UnsignedReasonSheetProps {
  detail: OrderDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function UnsignedReasonSheet({
  detail,
  isVisible,
  onClose,
}: UnsignedReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useServiceMutation(saveUnsignedReason);
  const [reason, setReason] = useState(detail.draft?.unsignedReason ?? '');

  function changeReason(text: string): void {
    setReason(text);
    save.reset();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="user-slash"
      title={t('completion.unsigned.title')}
      message={t('completion.unsigned.message')}
    >
      <ChipGroup
        accessibilityLabel={t('completion.unsigned.suggestions')}
        options={COMMON_REASON_KEYS.map((key) => t(`completion.unsigned.reasons.${key}`))}
        selectedOption={reason}
        onSelect={changeReason}
      />
      <TextField
        multiline
        variant="inset"
        label={t('completion.unsigned.reason')}
        value={reason}
        error={save.error ? getErrorMessage(save.error) : undefined}
        onChangeText={changeReason}
      />
      {detail.signature && (
        <Banner tone="accent" message={t('completion.unsigned.removesSignature')} />
      )}
      <Button
        label={t('completion.unsigned.save')}
        isLoading={save.isPending}
        onPress={() =>
          save.mutate({ workOrderId: detail.order.id, reason }, { onSuccess: onClose })
        }
      />
    </BottomSheet>
  );
}
