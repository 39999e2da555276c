import type { InputName, SignOff } from '@/api/types';
import { getCompletionBlockers } from '@/domain/completion';
import { isDeferrableBlocker } from '@/domain/signOff';
import type { Position } from '@/platform';

import type { ServiceContext } from '../context';
import { deleteSignature } from './draft';
import { buildCompletionEvidence, getAcceptance, getServerTimeMs } from './evidence';
import { markOrderStarted } from '../orders/intervention';
import {
  editOrder,
  enqueueChildDeletion,
  enqueueOrderItem,
  updateOrderRow,
} from '../orders/orderChange';
import { type LinkedDevice, type OrderDetail, readChangedOrder } from '../orders/orderDetail';
import { RecordError, requireTechnician } from '../recordError';

interface SignOffInput extends Pick<SignOff, 'ignitionReading'> {
  workOrderId: string;
  position: Position | null;
}

function hasPassedIgnitionTest({ latestRun, deviceLinkId }: LinkedDevice): boolean {
  return (
    latestRun?.deviceLinkId === deviceLinkId &&
    latestRun.checks.some((check) => check.name === 'ignition' && check.pass)
  );
}

export function needsIgnitionReading({ template, devices }: OrderDetail): boolean {
  return template.inputTests.includes('ignition') && !devices.every(hasPassedIgnitionTest);
}

/** The template's input tests, without the one that a meter reading replaces. */
export function getLiveInputs(
  { order: { signOff }, template }: OrderDetail,
  { deviceLinkId }: LinkedDevice,
): InputName[] {
  const hasReading = signOff?.ignitionReading && signOff.deviceLinkIds.includes(deviceLinkId);
  return template.inputTests.filter((input) => !(hasReading && input === 'ignition'));
}

/** Records the customer's acceptance. The order stays in progress until diagnostics pass. */
export function signOffOrder(
  context: ServiceContext,
  { workOrderId, position, ignitionReading }: SignOffInput,
): Promise<void> {
  return editOrder(context, workOrderId, async (change) => {
    requireTechnician(context, 'signOffOrder');
    const detail = await readChangedOrder(change);
    const serverTimeMs = getServerTimeMs(detail, context.clock.now());
    const blockers = getCompletionBlockers(buildCompletionEvidence(detail), serverTimeMs);
    if (
      !blockers.every(isDeferrableBlocker) ||
      (needsIgnitionReading(detail) && !ignitionReading)
    ) {
      throw new RecordError(
        'completion_blocked',
        `Work order ${workOrderId} has unfinished work at the vehicle`,
      );
    }

    const signOff = {
      signedAt: new Date(serverTimeMs).toISOString(),
      latitude: position?.latitude ?? null,
      longitude: position?.longitude ?? null,
      accuracyMeters: position?.accuracyMeters ?? null,
      ...getAcceptance(detail),
      ignitionReading,
      deviceLinkIds: detail.devices.map(({ deviceLinkId }) => deviceLinkId),
    };
    await markOrderStarted(change);
    await updateOrderRow(change, { signOff });
    await enqueueOrderItem(change, {
      entity: 'signOff',
      entityId: workOrderId,
      op: 'upsert',
      payload: signOff,
    });
  });
}

/** Makes the work editable again. The signature no longer covers it, so it is deleted. */
export function withdrawSignOff(context: ServiceContext, workOrderId: string): Promise<void> {
  return deleteSignature(context, workOrderId, async (change) => {
    await updateOrderRow(change, { signOff: null });
    await enqueueChildDeletion(change, 'signOff', workOrderId);
  });
}
