import type { Summary } from '@venula/domain';
import type { AccountScope } from '../revisions/accountTransaction.ts';

export function listSummaries({ database, userId }: AccountScope): Promise<Summary[]> {
  return database
    .selectFrom('summaries')
    .select([
      'id',
      'drawId',
      'depth',
      'language',
      'text',
      'generator',
      'inputFingerprint',
      'createdAt',
    ])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}
