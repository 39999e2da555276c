import type { ConfigCommand } from '@/database/schema/tracker';
import { isCommandPending } from '@/domain/commands';
import type { CompletionEvidence } from '@/domain/completion';
import { type DiagnosticsState, getDiagnosticsState } from '@/domain/diagnosticsState';

import type { LinkedDevice, OrderDetail } from '../orders/orderDetail';

export interface CustomerContact {
  customerContactName: string;
  customerContactPhone: string;
}

/** The contact as typed, or else the company's. */
export function getCustomerContact({ draft, company }: OrderDetail): CustomerContact {
  return {
    customerContactName: draft?.customerContactName ?? company.contactName,
    customerContactPhone: draft?.customerContactPhone ?? company.contactPhone,
  };
}

export function getPendingCommands({ commands }: OrderDetail): ConfigCommand[] {
  return commands.filter(isCommandPending);
}

export function buildCompletionEvidence(detail: OrderDetail): CompletionEvidence {
  return {
    steps: detail.steps,
    stepResults: detail.stepResults,
    photos: detail.photos,
    minFirmware: detail.template.minFirmware,
    devices: detail.devices.map((device) => ({
      deviceId: device.id,
      deviceLinkId: device.deviceLinkId,
      firmware: device.firmware,
      hasFirmwareOverride: device.firmwareOverride !== null,
    })),
    diagnosticRuns: detail.diagnosticRuns,
    sensorCalibrations: detail.sensorCalibrations,
    commands: detail.commands.map((command) => ({
      ...command,
      changesApn: 'parameter' in command.payload && command.payload.parameter === 'apn',
    })),
    customerContactName: getCustomerContact(detail).customerContactName,
    hasSignature: detail.signature !== null,
    unsignedReason: detail.draft?.unsignedReason ?? null,
  };
}

export function getServerTimeMs(detail: OrderDetail, phoneTime: Date): number {
  return phoneTime.getTime() + detail.clockOffsetMs;
}

export function getDeviceDiagnosticsState(
  detail: OrderDetail,
  { id, deviceLinkId }: LinkedDevice,
  phoneTime: Date,
): DiagnosticsState {
  return getDiagnosticsState(
    { deviceId: id, deviceLinkId },
    buildCompletionEvidence(detail),
    getServerTimeMs(detail, phoneTime),
  );
}
