import { getCurrentStepIndex, getDoneStepIds } from './steps';

const steps = [
  { id: 'read', requirements: [] },
  { id: 'fuse', requirements: [{ id: 'fused', type: 'check', required: true }] },
];
const COMPLETED_AT = '2027-01-09T10:00:00Z';

function getDoneIds(stepResults) {
  return getDoneStepIds({ steps, stepResults, photos: [] });
}

test('counts no step as done before any input', () => {
  expect(getDoneIds([])).toEqual([]);
});

test('counts a step without inputs as done once it is confirmed', () => {
  expect(getDoneIds([{ stepId: 'read', values: {}, completedAt: COMPLETED_AT }])).toEqual(['read']);
});

test('counts a step as done when its required inputs are valid', () => {
  expect(getDoneIds([{ stepId: 'fuse', values: { fused: true } }])).toEqual(['fuse']);
});

test('stops counting a confirmed step whose input was cleared', () => {
  const stepResults = [{ stepId: 'fuse', values: { fused: false }, completedAt: COMPLETED_AT }];

  expect(getDoneIds(stepResults)).toEqual([]);
});

test('resumes at the stored step', () => {
  expect(getCurrentStepIndex(steps, 'fuse', [])).toBe(1);
});

test('resumes at the first unfinished step when none is stored', () => {
  expect(getCurrentStepIndex(steps, null, ['fuse'])).toBe(0);
});

test('resumes at the last step when all are done', () => {
  expect(getCurrentStepIndex(steps, null, ['read', 'fuse'])).toBe(1);
});
