import type { ParameterChange } from './parameters';

export type CommandAction =
  | { kind: 'set_param'; payload: ParameterChange }
  | { kind: 'firmware_check'; payload: Record<string, never> }
  | { kind: 'apply_template_settings'; payload: Record<string, never> }
  | { kind: 'calibrate'; payload: { sensor: 'accelerometer' } };

export const TEMPLATE_SETTINGS_ACTION: CommandAction = {
  kind: 'apply_template_settings',
  payload: {},
};

export type TemplateSettingsState = 'unsent' | 'pending' | 'acknowledged' | 'failed';

export interface Deadline {
  deadlineAt: string | null;
  clockOffsetMs: number | null;
}

/** A table row types its columns separately, although `kind` determines `payload`. */
export function getCommandAction({
  kind,
  payload,
}: Pick<CommandAction, 'kind' | 'payload'>): CommandAction {
  return { kind, payload } as CommandAction;
}

export function isCommandPending(command: { status: string }): boolean {
  return command.status === 'queued' || command.status === 'sent';
}

/** `commands` are those of one tracker, oldest first. */
export function getTemplateSettingsState(
  commands: readonly { kind: CommandAction['kind']; status: string }[],
): TemplateSettingsState {
  const status = commands.findLast(({ kind }) => kind === 'apply_template_settings')?.status;
  if (status === undefined) return 'unsent';
  return status === 'acknowledged' || status === 'failed' ? status : 'pending';
}

/** The deadline is on the server's clock and `now` on the phone's. A queued command has none. */
export function getRemainingTimeoutMs(command: Deadline, now: Date): number {
  if (command.deadlineAt === null) return Infinity;
  return Date.parse(command.deadlineAt) - (now.getTime() + (command.clockOffsetMs ?? 0));
}

/** Returns what the command acts on. A later command with the same target supersedes it. */
export function getCommandTarget(command: Pick<CommandAction, 'kind' | 'payload'>): string {
  const { kind, payload } = getCommandAction(command);
  if (kind === 'set_param') return payload.parameter;
  return kind === 'calibrate' ? payload.sensor : kind;
}
