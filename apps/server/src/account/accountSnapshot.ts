import type { AccountSnapshot } from '@venula/domain';
import { listContextEntries } from '../context/contextQueries.ts';
import { listCustomValues } from '../customValues/customValueQueries.ts';
import { listDraws } from '../draws/drawQueries.ts';
import { listOverrides } from '../overrides/overrideQueries.ts';
import { getProfile } from '../profile/profileQueries.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';
import { listSummaries } from '../summaries/summaryQueries.ts';

/** `scope` must be a locked account or a consistent read. */
export async function readAccountSnapshot(scope: AccountScope): Promise<AccountSnapshot> {
  return {
    profile: await getProfile(scope.database, scope.userId),
    draws: await listDraws(scope),
    customValues: await listCustomValues(scope),
    overrides: await listOverrides(scope),
    contextEntries: await listContextEntries(scope),
    summaries: await listSummaries(scope),
  };
}
