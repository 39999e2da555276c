import type { UseQueryResult } from '@tanstack/react-query';

import type { Vehicle } from '@/api/types';
import { findVehicleByPlate, listLibraryDocuments } from '@/database/queries/referenceData';
import type { LibraryDocument } from '@/database/schema/library';
import { type NewOrderOptions, readNewOrderOptions } from '@/services/orders/createOrder';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useNewOrderOptions(previousOrderId?: string): UseQueryResult<NewOrderOptions> {
  return useDatabaseQuery(['newOrderOptions', previousOrderId], (context) =>
    readNewOrderOptions(context, previousOrderId),
  );
}

export function useVehicleByPlate(
  plate: string,
  companyId: string | null,
): UseQueryResult<Vehicle | null> {
  return useDatabaseQuery(['vehicleByPlate', plate, companyId], ({ database }) =>
    findVehicleByPlate(database.reader, plate, companyId),
  );
}

export function useLibraryDocuments(): UseQueryResult<LibraryDocument[]> {
  return useDatabaseQuery(['libraryDocuments'], ({ database }) =>
    listLibraryDocuments(database.reader),
  );
}
