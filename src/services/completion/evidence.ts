import type { SignOff } from '@/api/types';
import type { ConfigCommand } from '@/database/schema/tracker';
import { isCommandPending } from '@/domain/commands';
import type { CompletionEvidence } from '@/domain/completion';
import { type DiagnosticsState, getDiagnosticsState } from '@/domain/diagnosticsState';

import type { LinkedDevice, OrderDetail } from '../orders/orderDetail';

export interface CustomerContact {
  customerContactName: string;
  customerContactPhone: string;
}

/** The contact who signed off, or as typed, or else the company's. */
export function getCustomerContact({ order, draft, company }: OrderDetail): CustomerContact {
  if (order.signOff) {
    const { customerContactName, customerContactPhone } = order.signOff;
    return { customerContactName, customerContactPhone: customerContactPhone ?? '' };
  }
  return {
    customerContactName: draft?.customerContactName ?? company.contactName,
    customerContactPhone: draft?.customerContactPhone ?? company.contactPhone,
  };
}

type Acceptance = Pick<
  SignOff,
  'customerContactName' | 'customerContactPhone' | 'signatureMediaId' | 'unsignedReason'
>;

export function getAcceptance(detail: OrderDetail): Acceptance {
  const { order, draft, signature } = detail;
  const contact = getCustomerContact(detail);
  return {
    customerContactName: contact.customerContactName.trim(),
    customerContactPhone: contact.customerContactPhone.trim() || null,
    signatureMediaId: signature?.id ?? null,
    unsignedReason: draft?.unsignedReason ?? order.signOff?.unsignedReason ?? null,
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
    workOrderType: detail.template.workOrderType,
    minFirmware: detail.template.minFirmware,
    devices: detail.devices.map((device) => ({
      deviceId: device.id,
      deviceLinkId: device.deviceLinkId,
      firmware: device.firmware,
      hasFirmwareOverride: device.firmwareOverride !== null,
    })),
    hasRemoval: detail.removedDevices.length > 0,
    diagnosticRuns: detail.diagnosticRuns,
    sensorCalibrations: detail.sensorCalibrations,
    commands: detail.commands.map((command) => ({
      ...command,
      changesApn: 'parameter' in command.payload && command.payload.parameter === 'apn',
    })),
    customerContactName: getCustomerContact(detail).customerContactName,
    hasSignature: detail.signature !== null,
    unsignedReason: getAcceptance(detail).unsignedReason,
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
