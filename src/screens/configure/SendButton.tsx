import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { ParameterChange } from '@/domain/parameters';

import type { ParameterForm } from './useParameterForm';
import { InsetNote } from '../devices/InsetNote';

export interface SendButtonProps {
  form: ParameterForm;
  isSending: boolean;
  onSend: (changes: ParameterChange[]) => void;
}

export function SendButton({ form, isSending, onSend }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingApn, setIsConfirmingApn] = useState(false);
  const newApn = useWatch({ control: form.control, name: 'apn' });
  const count = form.changeCount;

  function requestSend(changes: ParameterChange[]): void {
    if (form.changedParameters.includes('apn')) setIsConfirmingApn(true);
    else onSend(changes);
  }

  function confirmApn(): void {
    setIsConfirmingApn(false);
    form.submitChanges(onSend);
  }

  return (
    <>
      <Button
        flex={2}
        icon="paper-plane"
        label={count === 0 ? t('configure.send') : t('configure.sendChanges', { count })}
        isDisabled={count === 0}
        isLoading={isSending && count > 0}
        onPress={() => form.submitChanges(requestSend)}
      />
      <ConfirmSheet
        isVisible={isConfirmingApn}
        title={t('configure.apnConfirmation.title')}
        message={t('configure.apnConfirmation.message')}
        confirmLabel={t('configure.apnConfirmation.confirm')}
        onConfirm={confirmApn}
        onClose={() => setIsConfirmingApn(false)}
      >
        <InsetNote
          title={t('configure.apnConfirmation.oldValue')}
          text={form.currentTexts.apn || t('configure.field.notRead')}
        />
        <InsetNote title={t('configure.apnConfirmation.newValue')} text={newApn} />
      </ConfirmSheet>
    </>
  );
}
