import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextField } from '@/components/TextField';
import { MAX_LONG_TEXT_LENGTH } from '@/domain/textLimits';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getErrorMessage } from '@/i18n/errorMessages';
import { overrideFirmware } from '@/services/orders/notes';

interface OverrideButtonProps {
  workOrderId: string;
  deviceId: string;
}

/** The text outlives the sheet, so closing it by accident loses nothing. */
export function OverrideButton(target: OverrideButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const [text, setText] = useState('');
  const override = useServiceMutation(overrideFirmware);

  function closeSheet(): void {
    setIsVisible(false);
  }

  function changeText(newText: string): void {
    setText(newText);
    override.reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="pen"
        label={t('configure.override.add')}
        onPress={() => setIsVisible(true)}
      />
      <ConfirmSheet
        isVisible={isVisible}
        title={t('configure.override.title')}
        message={t('configure.override.message')}
        confirmLabel={t('common.save')}
        isLoading={override.isPending}
        onConfirm={() => override.mutate({ ...target, text }, { onSuccess: closeSheet })}
        onClose={closeSheet}
      >
        <TextField
          variant="inset"
          label={t('configure.override.note')}
          placeholder={t('configure.override.placeholder')}
          value={text}
          onChangeText={changeText}
          error={override.error ? getErrorMessage(override.error) : undefined}
          maxLength={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}
