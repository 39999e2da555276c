import type { CommandAction } from './commands';

export const DIAGNOSTICS_VALIDITY_MS = 30 * 60 * 1000;

export type DiagnosticsState = 'missing' | 'failed' | 'stale' | 'expired' | 'passed';

interface RunEvidence {
  deviceId: string;
  deviceLinkId: string;
  ranAt: string;
  passed: boolean;
  calibratedAt: string | null;
}

interface CommandEvidence {
  deviceId: string;
  kind: CommandAction['kind'];
  status: 'queued' | 'sent' | 'acknowledged' | 'failed';
  changesApn: boolean;
  finishedAt: string | null;
}

interface CalibrationEvidence {
  deviceId: string;
  calibratedAt: string;
}

export interface DiagnosticsEvidence {
  diagnosticRuns: readonly RunEvidence[];
  commands: readonly CommandEvidence[];
  sensorCalibrations: readonly CalibrationEvidence[];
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

// A run repeats the timestamp of the calibration that it applied, so no two clocks are compared.
function isUnappliedCalibration(calibration: CalibrationEvidence, run: RunEvidence): boolean {
  if (calibration.deviceId !== run.deviceId) return false;
  return !run.calibratedAt || Date.parse(calibration.calibratedAt) > Date.parse(run.calibratedAt);
}

/** Runs and commands are on the server's clock. A relink is detected by id, which needs none. */
export function getDiagnosticsState(
  link: { deviceId: string; deviceLinkId: string },
  { diagnosticRuns, commands, sensorCalibrations }: DiagnosticsEvidence,
  serverTimeMs: number,
): DiagnosticsState {
  const run = getLatestRun(diagnosticRuns, link.deviceId);
  if (!run) return 'missing';
  if (!run.passed) return 'failed';
  const isRelinked = run.deviceLinkId !== link.deviceLinkId;
  if (isRelinked || commands.some((command) => invalidatesRun(command, run))) return 'stale';
  if (sensorCalibrations.some((row) => isUnappliedCalibration(row, run))) return 'stale';
  return getRemainingValidityMs(run, serverTimeMs) > 0 ? 'passed' : 'expired';
}
