import { findLabValue } from '@venula/catalogue';
import type { Result } from '@venula/domain';
import { listCustomValues } from '../customValues/customValueQueries.ts';
import { ApiError } from '../http/apiError.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';

export function assertCatalogueValue(labValueId: string): void {
  if (findLabValue(labValueId)) return;
  throw new ApiError('unknown_lab_value', `labValueId: ${labValueId} is not in the catalogue`);
}

/** Throws unless each of `results` refers to the catalogue or to a custom value of the user. */
export async function assertKnownLabValues(scope: AccountScope, results: Result[]): Promise<void> {
  const customValueIds = new Set<string>();
  for (const { labValueId, customLabValueId } of results) {
    if (labValueId !== null) assertCatalogueValue(labValueId);
    if (customLabValueId !== null) customValueIds.add(customLabValueId);
  }
  if (customValueIds.size === 0) return;

  for (const { id } of await listCustomValues(scope)) customValueIds.delete(id);
  const [unknownId] = customValueIds;
  if (unknownId) throw new ApiError('unknown_lab_value', `customLabValueId: ${unknownId}`);
}
