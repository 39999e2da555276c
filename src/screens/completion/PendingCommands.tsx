import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { ConfigCommand } from '@/database/schema/tracker';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { cancelQueuedCommands } from '@/services/commands/cancelCommands';

import { getCommandTitle } from '../configure/commandText';

interface PendingCommandsProps {
  workOrderId: string;
  commands: ConfigCommand[];
}

export function PendingCommands({
  workOrderId,
  commands,
}: PendingCommandsProps): ReactElement | null {
  const { t } = useTranslation();
  const cancellation = useServiceMutation(cancelQueuedCommands);
  if (commands.length === 0) return null;

  const isCancellable = commands.some(
    ({ status, isAttempted }) => status === 'queued' && !isAttempted,
  );
  return (
    <Card borderTone="accent">
      <Row>
        <IconTile icon="hourglass-half" />
        <Column fill gap="none">
          <Text variant="bodyStrong">
            {t('completion.commands.title', { count: commands.length })}
          </Text>
          <Text variant="caption" color="muted">
            {t(isCancellable ? 'completion.commands.waitOrCancel' : 'completion.commands.wait')}
          </Text>
        </Column>
      </Row>
      {commands.map((command) => (
        <Row key={command.id}>
          <Column fill>
            <Text>{getCommandTitle(command)}</Text>
          </Column>
          {command.status === 'queued' ? (
            <Badge icon="clock" tone="neutral" label={t('completion.commands.queued')} />
          ) : (
            <Badge icon="paper-plane" tone="accent" label={t('completion.commands.sent')} />
          )}
        </Row>
      ))}
      <ErrorBanner error={cancellation.error} />
      {isCancellable && (
        <Button
          variant="secondary"
          size="small"
          label={t('completion.commands.cancel')}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(workOrderId)}
        />
      )}
    </Card>
  );
}
