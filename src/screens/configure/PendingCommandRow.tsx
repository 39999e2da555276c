import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { ConfigCommand } from '@/database/schema/tracker';
import { getRemainingTimeoutMs } from '@/domain/commands';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { cancelCommand } from '@/services/commands/cancelCommands';

import { CommandProgress } from './CommandProgress';
import { getCommandTitle } from './commandText';

const COUNTDOWN_INTERVAL_MS = 500;

function Countdown({ command }: { command: ConfigCommand }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const totalSeconds = Math.max(0, Math.ceil(getRemainingTimeoutMs(command, now) / 1000));
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return (
    <Text variant="caption" color="muted" style={styles.countdown}>
      {t('configure.command.timeLeft', { minutes, seconds })}
    </Text>
  );
}

export function PendingCommandRow({ command }: { command: ConfigCommand }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useServiceMutation(cancelCommand);
  const title = getCommandTitle(command);
  const isSent = command.status === 'sent';
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
        </Column>
        {isSent && <Countdown command={command} />}
        {!isSent && !command.isAttempted && (
          <TextButton
            label={t('common.cancel')}
            accessibilityLabel={t('configure.command.cancelLabel', { title })}
            onPress={() => cancellation.mutate(command.id)}
          />
        )}
      </Row>
      <CommandProgress title={title} status={isSent ? 'sent' : 'queued'} />
      <ErrorBanner error={cancellation.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  countdown: { fontVariant: ['tabular-nums'] },
});
