import { createReview } from '@venula/domain';
import { buildImportCandidate } from '@venula/domain/testing';
import { recheckPlausibility } from '../recheckPlausibility';

function listWarningCodes(candidateFields) {
  const review = createReview(
    [buildImportCandidate({ unit: 'mmol/L', value: 140, ...candidateFields })],
    [],
  );
  const { key } = review.groups[0].lines[0];
  return recheckPlausibility(review, new Set([key])).groups[0].lines[0].warningCodes;
}

it('warns of a number that is impossible for the new match', () => {
  expect(listWarningCodes({ proposedLabValueId: 'potassium' })).toEqual(['implausible_value']);
});

it('clears the warning if the number fits the new match', () => {
  const warnings = [{ code: 'implausible_value' }];

  expect(listWarningCodes({ proposedLabValueId: 'sodium', warnings })).toEqual([]);
});
