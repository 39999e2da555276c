import { getRequirementPhotos, type PhotoTarget } from './photos';
import {
  type RequirementError,
  type RequirementRule,
  type StepValues,
  validateRequirement,
} from './requirements';

export type UserRole = 'technician' | 'self_installer';

interface StepRule {
  id: string;
  requirements: readonly RequirementRule[];
}

export interface GuideEvidence {
  /** The steps that the user's role sees. */
  steps: readonly StepRule[];
  stepResults: readonly { stepId: string; values: StepValues; completedAt: string | null }[];
  photos: readonly PhotoTarget[];
}

export function getVisibleSteps<Step extends { order: number; selfInstallVisible: boolean }>(
  steps: readonly Step[],
  role: UserRole,
): Step[] {
  return steps
    .filter((step) => role === 'technician' || step.selfInstallVisible)
    .sort((first, second) => first.order - second.order);
}

/** Maps the id of each invalid requirement to its error, in the order of the step's inputs. */
export function getStepErrors(
  step: StepRule,
  values: StepValues,
  photos: readonly PhotoTarget[],
): Map<string, RequirementError> {
  const errors = new Map<string, RequirementError>();
  for (const requirement of step.requirements) {
    const photoCount = getRequirementPhotos(photos, step.id, requirement.id).length;
    const error = validateRequirement(requirement, values[requirement.id] ?? null, photoCount);
    if (error) errors.set(requirement.id, error);
  }
  return errors;
}

export function getStoredValues(
  stepResults: GuideEvidence['stepResults'],
  stepId: string,
): StepValues {
  return stepResults.find((result) => result.stepId === stepId)?.values ?? {};
}

export function isStepValid(step: StepRule, { stepResults, photos }: GuideEvidence): boolean {
  return getStepErrors(step, getStoredValues(stepResults, step.id), photos).size === 0;
}

/** A step without a required input is valid from the start, so it counts only once confirmed. */
export function getDoneStepIds(evidence: GuideEvidence): string[] {
  return evidence.steps
    .filter((step) => isStepValid(step, evidence))
    .filter(
      (step) =>
        step.requirements.some((requirement) => requirement.required) ||
        evidence.stepResults.some((result) => result.stepId === step.id && result.completedAt),
    )
    .map((step) => step.id);
}

/** Without `currentStepId`, as on a second phone, work resumes at the first unfinished one. */
export function getCurrentStepIndex(
  steps: readonly { id: string }[],
  currentStepId: string | null,
  doneStepIds: readonly string[],
): number {
  const storedIndex = steps.findIndex((step) => step.id === currentStepId);
  if (storedIndex !== -1) return storedIndex;
  const unfinishedIndex = steps.findIndex((step) => !doneStepIds.includes(step.id));
  return unfinishedIndex === -1 ? Math.max(steps.length - 1, 0) : unfinishedIndex;
}
