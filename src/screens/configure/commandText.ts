import type { ConfigCommand } from '@/database/schema/tracker';
import { getCommandAction } from '@/domain/commands';
import { i18n } from '@/i18n';
import { getErrorCodeMessage } from '@/i18n/errorMessages';

export function getCommandTitle(command: ConfigCommand): string {
  const { kind, payload } = getCommandAction(command);
  switch (kind) {
    case 'set_param':
      return i18n.t(`configure.parameter.${payload.parameter}.command`, { value: payload.value });
    case 'firmware_check':
      return i18n.t('configure.firmware.command');
    case 'apply_template_settings':
      return i18n.t('configure.templateSettings.command');
    case 'calibrate':
      return i18n.t(`configure.sensor.${payload.sensor}.command`);
  }
}

export function getCommandErrorText({ errorCode }: ConfigCommand): string {
  const isTrackerError =
    errorCode === 'no_response' || errorCode === 'not_applied' || errorCode === 'not_supported';
  return isTrackerError
    ? i18n.t(`configure.command.error.${errorCode}`)
    : getErrorCodeMessage(errorCode);
}
