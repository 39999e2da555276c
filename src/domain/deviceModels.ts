import { normalizeIdentifier } from './identifiers';

/** A template that lists no model applies to every model. */
export function isModelInKit(model: string, template: { appliesToModels: string[] }): boolean {
  const kitModels = template.appliesToModels.map(normalizeIdentifier);
  return kitModels.length === 0 || kitModels.includes(normalizeIdentifier(model));
}
