import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { idSchema } from '../../schemas/common.ts';
import { deriveRevisionId } from '../revision.ts';

it('derives a valid id', () => {
  const revisionId = deriveRevisionId(randomUUID(), randomUUID());

  expect(idSchema.parse(revisionId)).toBe(revisionId);
});

it('derives another id from another revision of the draw', () => {
  const deletionId = randomUUID();

  expect(deriveRevisionId(randomUUID(), deletionId)).not.toBe(
    deriveRevisionId(randomUUID(), deletionId),
  );
});

it('changes the revision of the draw', () => {
  const drawRevisionId = randomUUID();

  expect(deriveRevisionId(drawRevisionId, randomUUID())).not.toBe(drawRevisionId);
});
