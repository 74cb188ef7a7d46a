import type { CustomLabValue } from '@venula/domain';
import type { AccountScope } from '../revisions/accountTransaction.ts';

function selectCustomValues({ database, userId }: AccountScope) {
  return database
    .selectFrom('customLabValues')
    .select(['id', 'revisionId', 'name', 'unit', 'specimen', 'low', 'high'])
    .where('userId', '=', userId);
}

export function listCustomValues(scope: AccountScope): Promise<CustomLabValue[]> {
  return selectCustomValues(scope).orderBy('name').orderBy('id').execute();
}

export function findCustomValue(
  scope: AccountScope,
  customValueId: string,
): Promise<CustomLabValue | undefined> {
  return selectCustomValues(scope).where('id', '=', customValueId).executeTakeFirst();
}
