import { normalizeIdentifier } from './identifiers';

/** Ignores accents as well, so that "Frères" is found by typing "freres". */
export function getCompanySearchKey(company: { name: string }): string {
  return normalizeIdentifier(company.name.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));
}

export function getVehicleSearchKey(vehicle: { plate: string }): string {
  return normalizeIdentifier(vehicle.plate);
}
