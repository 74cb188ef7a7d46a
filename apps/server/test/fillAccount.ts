import {
  buildContextEntry,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
} from '@venula/domain/testing';
import { buildScriptedPdf, startImport } from './importHelpers.ts';

/** Gives `user` one record of every kind, and returns the records. */
export async function fillAccount(server, user) {
  await user.put('/profile', { aiConsent: true, birthDate: '1985-03-10', sex: 'female' });
  const { body: account } = await user.post('/draw-sets', {
    draws: [buildDraw()],
    customValues: [buildCustomLabValue()],
    overrides: [buildRangeOverride()],
    contextEntries: [buildContextEntry()],
  });
  const [draw] = account.draws;
  await server.query(
    `INSERT INTO summaries (user_id, draw_id, depth, language, text, generator, input_fingerprint)
     VALUES ($1, $2, 'simple', 'en', 'All values are in range.', 'rules', 'fingerprint')`,
    [user.userId, draw.id],
  );
  return {
    draw,
    result: { ...draw.results[0], drawId: draw.id, revisionId: draw.revisionId },
    customValue: account.customValues[0],
    override: account.overrides[0],
    contextEntry: account.contextEntries[0],
    importId: await startImport(user, buildScriptedPdf('hang')),
  };
}
