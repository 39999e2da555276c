import type { ConfigCommand } from '@/database/schema/tracker';
import type { CommandAction } from '@/domain/commands';

export interface SectionProps {
  /** The selected tracker's commands, oldest first. */
  commands: ConfigCommand[];
  isReadOnly: boolean;
  onEnqueue: (actions: CommandAction[]) => void;
}
