export const WORK_ORDER_TYPES = ['install', 'swap', 'removal', 'repair'] as const;

export type WorkOrderType = (typeof WORK_ORDER_TYPES)[number];

export function requiresRemoval(workOrderType: WorkOrderType): boolean {
  return workOrderType === 'swap' || workOrderType === 'removal';
}

export function requiresDevice(workOrderType: WorkOrderType): boolean {
  return workOrderType !== 'removal';
}
