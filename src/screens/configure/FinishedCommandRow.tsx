import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import type { ConfigCommand } from '@/database/schema/tracker';
import { joinDetails } from '@/i18n/format';

import { getCommandErrorText, getCommandTitle } from './commandText';
import { formatRecentTime } from '../devices/deviceText';

interface FinishedCommandRowProps {
  command: ConfigCommand;
  canRetry: boolean;
  onRetry: () => void;
}

export function FinishedCommandRow({
  command,
  canRetry,
  onRetry,
}: FinishedCommandRowProps): ReactElement {
  const { t } = useTranslation();
  const title = getCommandTitle(command);
  if (command.status === 'acknowledged') {
    const time = formatRecentTime(command.finishedAt ?? command.createdAt);
    return (
      <ListRow
        leading={<Icon name="circle-check" size={21} color="success" />}
        title={title}
        subtitle={t('configure.command.acknowledgedAt', { time })}
      />
    );
  }
  return (
    <ListRow
      leading={<Icon name="circle-xmark" size={21} color="danger" />}
      title={title}
      subtitle={joinDetails(t('configure.command.status.failed'), getCommandErrorText(command))}
      trailing={
        canRetry && (
          <TextButton
            label={t('common.retry')}
            accessibilityLabel={t('configure.command.retryLabel', { title })}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
