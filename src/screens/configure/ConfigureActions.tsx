import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useIsTechnician } from '@/hooks/useIsTechnician';

import { SendButton, type SendButtonProps } from './SendButton';

interface ConfigureActionsProps extends SendButtonProps {
  needsTemplateSettings: boolean;
  onApplyTemplateSettings: () => void;
  onOpenDiagnostics: () => void;
}

/** The primary action is the first that applies: typed changes, template settings, Diagnostics. */
export function ConfigureActions({
  needsTemplateSettings,
  onApplyTemplateSettings,
  onOpenDiagnostics,
  ...sendProps
}: ConfigureActionsProps): ReactElement {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const hasChanges = sendProps.form.changeCount > 0;
  if (needsTemplateSettings && !hasChanges) {
    return (
      <Button
        icon="sliders"
        label={t('configure.templateSettings.apply')}
        isLoading={sendProps.isSending}
        onPress={onApplyTemplateSettings}
      />
    );
  }
  return (
    <ButtonRow>
      {isTechnician && <SendButton {...sendProps} />}
      {!hasChanges && (
        <Button
          flex={3}
          trailingIcon="arrow-right"
          label={t('diagnostics.title')}
          onPress={onOpenDiagnostics}
        />
      )}
    </ButtonRow>
  );
}
