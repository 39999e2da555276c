import { normalizeIdentifier } from './identifiers';

/** A template that lists no model applies to every model. */
export function isModelSupported(model: string, template: { appliesToModels: string[] }): boolean {
  const templateModels = template.appliesToModels.map(normalizeIdentifier);
  return templateModels.length === 0 || templateModels.includes(normalizeIdentifier(model));
}
