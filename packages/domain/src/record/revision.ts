/** The first three groups of a UUID with their hyphens. */
const UUID_HEAD_LENGTH = 19;

/**
 * Returns the revision that a draw gets when the deletion of a custom value removes results from
 * it. An offline device predicts it correctly only if it knew the draw's latest revision, so its
 * next edit cannot overwrite a change that it never saw.
 */
export function deriveRevisionId(drawRevisionId: string, deletionRevisionId: string): string {
  return deletionRevisionId.slice(0, UUID_HEAD_LENGTH) + drawRevisionId.slice(UUID_HEAD_LENGTH);
}
