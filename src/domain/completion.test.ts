import { getCompletionBlockers } from './completion';
import { getVisibleSteps } from './steps';
import ruleCases from '../../rule-cases.json';

const { base, cases } = ruleCases.completion;

function buildEvidence(overrides) {
  const evidence = { ...base, ...overrides };
  const values = { ...base.values, ...overrides.values };
  return {
    ...evidence,
    steps: getVisibleSteps(evidence.steps, evidence.role),
    stepResults: evidence.steps.map((step) => ({ stepId: step.id, values })),
  };
}

test.each(cases)('$name', ({ overrides, expected }) => {
  const evidence = buildEvidence(overrides);

  expect(getCompletionBlockers(evidence, Date.parse(evidence.completedAt))).toEqual(expected);
});
