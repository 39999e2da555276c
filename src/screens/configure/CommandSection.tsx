import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { getCommandAction, getCommandTarget, isCommandPending } from '@/domain/commands';

import { FinishedCommandRow } from './FinishedCommandRow';
import { PendingCommandRow } from './PendingCommandRow';
import type { SectionProps } from './sectionProps';

export function CommandSection({
  commands,
  isReadOnly,
  onEnqueue,
}: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (commands.length === 0) return null;

  // Retrying a command that a later one has replaced would restore an old value.
  const latestByTarget = new Map(commands.map((command) => [getCommandTarget(command), command]));
  const retryableCommands = isReadOnly ? [] : [...latestByTarget.values()];
  return (
    <>
      <SectionHeader title={t('configure.commands')} />
      <ListCard>
        {[...commands]
          .reverse()
          .map((command) =>
            isCommandPending(command) ? (
              <PendingCommandRow key={command.id} command={command} />
            ) : (
              <FinishedCommandRow
                key={command.id}
                command={command}
                canRetry={retryableCommands.includes(command)}
                onRetry={() => onEnqueue([getCommandAction(command)])}
              />
            ),
          )}
      </ListCard>
    </>
  );
}
