import { type SerialError, validateSerial } from './identifiers';
import { parseNumberInput } from './numbers';

export type StepValue = string | boolean | null;
export type StepValues = Record<string, StepValue>;

export interface RequirementRule {
  id: string;
  type: 'photo' | 'serial' | 'check' | 'number' | 'note' | 'choice';
  required: boolean;
  min: number | null;
  max: number | null;
  options: readonly string[] | null;
}

export type RequirementError = 'missing' | 'not_a_number' | 'out_of_range' | SerialError;

function validateNumber({ min, max }: RequirementRule, text: string): RequirementError | null {
  const value = parseNumberInput(text);
  if (value === null) return 'not_a_number';
  return value < (min ?? -Infinity) || value > (max ?? Infinity) ? 'out_of_range' : null;
}

function isFilled(requirement: RequirementRule, value: StepValue, photoCount: number): boolean {
  switch (requirement.type) {
    case 'photo':
      return photoCount > 0;
    case 'check':
      return value === true;
    case 'choice':
      return (requirement.options ?? []).some((option) => option === value);
    case 'serial':
    case 'number':
    case 'note':
      return typeof value === 'string' && value.trim() !== '';
  }
}

/** An optional input may be empty, but a value that it does hold must be valid. */
export function validateRequirement(
  requirement: RequirementRule,
  value: StepValue,
  photoCount: number,
): RequirementError | null {
  if (!isFilled(requirement, value, photoCount)) return requirement.required ? 'missing' : null;
  if (requirement.type === 'serial') return validateSerial(String(value));
  if (requirement.type === 'number') return validateNumber(requirement, String(value));
  return null;
}
