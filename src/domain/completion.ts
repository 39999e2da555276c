import {
  type DiagnosticsEvidence,
  type DiagnosticsState,
  getDiagnosticsState,
} from './diagnosticsState';
import { isFirmwareSufficient } from './firmware';
import { type GuideEvidence, isStepValid } from './steps';
import { requiresDevice, requiresRemoval, type WorkOrderType } from './workOrderTypes';

interface DeviceEvidence {
  deviceId: string;
  deviceLinkId: string;
  firmware: string | null;
  hasFirmwareOverride: boolean;
}

export interface CompletionEvidence extends GuideEvidence, DiagnosticsEvidence {
  workOrderType: WorkOrderType;
  minFirmware: string;
  devices: readonly DeviceEvidence[];
  hasRemoval: boolean;
  customerContactName: string | null;
  hasSignature: boolean;
  unsignedReason: string | null;
}

type DeviceBlockerCode = `diagnostics_${Exclude<DiagnosticsState, 'passed'>}` | 'firmware_too_old';

export type CompletionBlocker =
  | { code: 'step_incomplete'; stepId: string }
  | { code: DeviceBlockerCode; deviceId: string }
  | { code: 'removal_missing' | 'device_missing' | 'contact_name_missing' | 'signature_missing' };

function getDeviceBlockers(
  device: DeviceEvidence,
  evidence: CompletionEvidence,
  serverTimeMs: number,
): CompletionBlocker[] {
  const { deviceId } = device;
  const blockers: CompletionBlocker[] = [];
  const state = getDiagnosticsState(device, evidence, serverTimeMs);
  if (state !== 'passed') blockers.push({ code: `diagnostics_${state}`, deviceId });
  if (!device.hasFirmwareOverride && !isFirmwareSufficient(device.firmware, evidence.minFirmware)) {
    blockers.push({ code: 'firmware_too_old', deviceId });
  }
  return blockers;
}

export function getCompletionBlockers(
  evidence: CompletionEvidence,
  serverTimeMs: number,
): CompletionBlocker[] {
  const blockers: CompletionBlocker[] = evidence.steps
    .filter((step) => !isStepValid(step, evidence))
    .map((step) => ({ code: 'step_incomplete', stepId: step.id }));

  if (requiresRemoval(evidence.workOrderType) && !evidence.hasRemoval) {
    blockers.push({ code: 'removal_missing' });
  }
  if (requiresDevice(evidence.workOrderType) && evidence.devices.length === 0) {
    blockers.push({ code: 'device_missing' });
  }
  for (const device of evidence.devices) {
    blockers.push(...getDeviceBlockers(device, evidence, serverTimeMs));
  }
  if (!evidence.customerContactName?.trim()) blockers.push({ code: 'contact_name_missing' });
  if (!evidence.hasSignature && !evidence.unsignedReason?.trim()) {
    blockers.push({ code: 'signature_missing' });
  }
  return blockers;
}
