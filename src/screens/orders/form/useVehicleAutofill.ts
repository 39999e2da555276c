import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useVehicleByPlate } from '@/hooks/useReferenceData';

import type { VehicleFormValues } from './orderForm';

const AUTOFILLED_FIELDS = ['vin', 'make', 'model'] as const;

/** Fills the empty fields from the vehicle with the typed plate. Returns whether there is one. */
export function useVehicleAutofill(companyId: string | null): boolean {
  const { control, getValues, setValue } = useFormContext<VehicleFormValues>();
  const plate = useWatch({ control, name: 'vehicle.plate' });
  const vehicle = useVehicleByPlate(plate, companyId).data;

  useEffect(() => {
    if (!vehicle) return;
    const emptyFields = AUTOFILLED_FIELDS.filter((field) => getValues(`vehicle.${field}`) === '');
    for (const field of emptyFields) setValue(`vehicle.${field}`, vehicle[field] ?? '');

    // A known plate can be a prefix of the one being typed, whose vehicle must not get this VIN.
    return () => {
      for (const field of emptyFields) {
        if (getValues(`vehicle.${field}`) === vehicle[field]) setValue(`vehicle.${field}`, '');
      }
    };
  }, [vehicle, getValues, setValue]);

  return Boolean(vehicle);
}
