export const DIAGNOSTICS_VALIDITY_MS = 30 * 60 * 1000;

export type DiagnosticsState = 'missing' | 'failed' | 'stale' | 'expired' | 'passed';

export interface RunEvidence {
  deviceId: string;
  deviceLinkId: string;
  ranAt: string;
  passed: boolean;
}

export interface CommandEvidence {
  deviceId: string;
  kind: 'set_param' | 'firmware_check' | 'calibrate';
  status: 'queued' | 'sent' | 'acknowledged' | 'failed';
  changesApn: boolean;
  finishedAt: string | null;
}

export interface DiagnosticsEvidence {
  diagnosticRuns: readonly RunEvidence[];
  commands: readonly CommandEvidence[];
}

export function getLatestRun<Run extends { deviceId: string; ranAt: string }>(
  runs: readonly Run[],
  deviceId: string,
): Run | undefined {
  return runs
    .filter((run) => run.deviceId === deviceId)
    .sort((first, second) => Date.parse(second.ranAt) - Date.parse(first.ranAt))[0];
}

export function getRemainingValidityMs(run: { ranAt: string }, serverTimeMs: number): number {
  return Date.parse(run.ranAt) + DIAGNOSTICS_VALIDITY_MS - serverTimeMs;
}

// A command that failed counts too: a wrong APN is exactly what keeps a tracker from answering.
function invalidatesRun(command: CommandEvidence, run: RunEvidence): boolean {
  return (
    command.deviceId === run.deviceId &&
    (command.kind === 'calibrate' || command.changesApn) &&
    command.finishedAt !== null &&
    Date.parse(command.finishedAt) > Date.parse(run.ranAt)
  );
}

/** Every timestamp is on the server's clock. A relink is detected by id, which needs no clock. */
export function getDiagnosticsState(
  link: { deviceId: string; deviceLinkId: string },
  { diagnosticRuns, commands }: DiagnosticsEvidence,
  serverTimeMs: number,
): DiagnosticsState {
  const run = getLatestRun(diagnosticRuns, link.deviceId);
  if (!run) return 'missing';
  if (!run.passed) return 'failed';
  const isRelinked = run.deviceLinkId !== link.deviceLinkId;
  if (isRelinked || commands.some((command) => invalidatesRun(command, run))) return 'stale';
  return getRemainingValidityMs(run, serverTimeMs) > 0 ? 'passed' : 'expired';
}
