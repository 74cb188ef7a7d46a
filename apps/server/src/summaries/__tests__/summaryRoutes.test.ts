import { randomUUID } from 'node:crypto';
import { findLabValue } from '@venula/catalogue';
import { buildSummaryInput, evaluateRecord, getSummaryFingerprint } from '@venula/domain';
import { buildContextEntry, buildDraw, buildResult } from '@venula/domain/testing';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  DEFAULT_COMPLETION_TEXT,
  sendCompletion,
  sendJson,
  startLanguageModelServer,
} from '../../../test/languageModelServer.ts';
import { buildDeletion, buildUpdate } from '../../../test/requestBodies.ts';
import { useTestDatabase, useTestServer } from '../../../test/testServer.ts';
import { scaleAttemptLimits } from '../../attempts/attemptLimits.ts';
import { createSummaryGenerator } from '../createSummaryGenerator.ts';

const model = await startLanguageModelServer();
const database = useTestDatabase();
const attemptLimits = {
  ...scaleAttemptLimits(1000),
  summaryByUser: { maxCount: 2, windowMs: 600_000 },
};
const rulesServer = useTestServer({ attemptLimits }, database);
const modelServer = useTestServer(
  { summaryGenerator: createSummaryGenerator(model.settings) },
  database,
);

beforeEach(() => void model.requests.splice(0));
afterAll(() => model.close());

async function registerPatient(server) {
  const user = await server.registerUser();
  await user.put('/profile', { aiConsent: true, birthDate: '1985-03-10', sex: 'female' });
  const results = [buildResult({ value: 9 })];
  const { body: draw } = await user.post('/draws', buildDraw({ date: '2021-06-01', results }));
  const requestSummary = (fields) =>
    user.post('/summaries', { drawId: draw.id, depth: 'simple', language: 'en', ...fields });
  const listSummaries = async () => (await user.get('/summaries')).body;
  return { ...user, draw, requestSummary, listSummaries };
}

async function readFingerprint(patient) {
  const snapshot = await patient.readAccount();
  const record = evaluateRecord(snapshot, findLabValue);
  return getSummaryFingerprint(buildSummaryInput(snapshot, record, patient.draw.id));
}

function runDuringGeneration(action) {
  model.respondWith(async (response) => {
    await action();
    sendCompletion(response, 'Text');
  });
}

describe('with the rules', () => {
  it('answers with the summary in the requested language', async () => {
    const patient = await registerPatient(rulesServer);

    expect(await patient.requestSummary({ language: 'de' })).toMatchObject({
      status: 201,
      body: { generator: 'rules', language: 'de', text: expect.stringContaining('Ferritin liegt') },
    });
  });

  it('stores the fingerprint that the app computes from the account', async () => {
    const patient = await registerPatient(rulesServer);

    const { body: summary } = await patient.requestSummary();

    expect(summary.inputFingerprint).toBe(await readFingerprint(patient));
  });

  it('replaces the summary of the same depth and language', async () => {
    const patient = await registerPatient(rulesServer);
    await patient.requestSummary();
    await patient.put(`/draws/${patient.draw.id}`, buildUpdate(patient.draw, { results: [] }));

    const { body: summary } = await patient.requestSummary();

    expect(await patient.listSummaries()).toEqual([
      {
        ...summary,
        text: expect.stringContaining('no values'),
        inputFingerprint: await readFingerprint(patient),
      },
    ]);
  });

  it('keeps one summary for each depth', async () => {
    const patient = await registerPatient(rulesServer);

    await patient.requestSummary();
    await patient.requestSummary({ depth: 'clinical' });

    expect(await patient.listSummaries()).toMatchObject([
      { depth: 'clinical' },
      { depth: 'simple' },
    ]);
  });

  it('limits the attempts of a user', async () => {
    const patient = await registerPatient(rulesServer);
    await patient.requestSummary();
    await patient.requestSummary();

    expect(await patient.requestSummary()).toMatchObject({ status: 429 });
  });
});

describe('with a language model', () => {
  it('stores its text', async () => {
    const patient = await registerPatient(modelServer);

    await patient.requestSummary();

    expect(await patient.listSummaries()).toMatchObject([
      { generator: 'language_model', text: DEFAULT_COMPLETION_TEXT },
    ]);
  });

  it('sends the medication of the draw date and no later one', async () => {
    const patient = await registerPatient(modelServer);
    const medication = { kind: 'medication', validFrom: '2021-01-01', validTo: '2022-12-31' };
    await patient.post('/context', buildContextEntry({ ...medication, text: 'Levothyroxine' }));
    await patient.post('/context', buildContextEntry({ ...medication, validFrom: '2022-01-01' }));

    await patient.requestSummary();

    const data = JSON.parse(model.requests[0].body.messages[1].content);
    expect(data.context).toMatchObject([{ text: 'Levothyroxine' }]);
  });

  it('sends no e-mail address, id or birth date', async () => {
    const patient = await registerPatient(modelServer);

    await patient.requestSummary();

    expect(JSON.stringify(model.requests[0].body)).not.toMatch(/@|1985|[0-9a-f]{8}-[0-9a-f]{4}/);
  });

  it('sends nothing without consent', async () => {
    const patient = await registerPatient(modelServer);
    await patient.put('/profile', { aiConsent: false });

    expect(await patient.requestSummary()).toMatchObject({
      status: 403,
      body: { code: 'consent_required' },
    });
    expect(model.requests).toEqual([]);
  });

  it("sends nothing for another user's draw", async () => {
    const owner = await registerPatient(modelServer);
    const patient = await registerPatient(modelServer);

    expect(await patient.requestSummary({ drawId: owner.draw.id })).toMatchObject({ status: 404 });
    expect(model.requests).toEqual([]);
  });

  it('keeps the stored summary when the model fails', async () => {
    const patient = await registerPatient(modelServer);
    const { body: summary } = await patient.requestSummary();
    model.respondWith((response) => sendJson(response, 500, {}));

    expect(await patient.requestSummary()).toMatchObject({
      status: 502,
      body: { code: 'summary_failed' },
    });
    expect(await patient.listSummaries()).toEqual([summary]);
  });

  it("logs nothing of the model's answers", async () => {
    const patient = await registerPatient(modelServer);
    const marker = randomUUID();
    model.respondWith((response) => sendJson(response, 400, { error: { message: marker } }));
    model.respondWith((response) => sendCompletion(response, `${marker} is 77 ng/mL`));

    await patient.requestSummary();
    await patient.requestSummary();

    const logText = modelServer.logLines.join('');
    expect(logText).toContain('UnknownMeasurementError');
    expect(logText).not.toContain(marker);
  });

  it('stores nothing if consent is withdrawn during generation', async () => {
    const patient = await registerPatient(modelServer);
    runDuringGeneration(() => patient.put('/profile', { aiConsent: false }));

    expect(await patient.requestSummary()).toMatchObject({ status: 403 });
    expect(await patient.listSummaries()).toEqual([]);
  });

  it('stores nothing if the draw is deleted during generation', async () => {
    const patient = await registerPatient(modelServer);
    runDuringGeneration(() =>
      patient.delete(`/draws/${patient.draw.id}`, buildDeletion(patient.draw)),
    );

    expect(await patient.requestSummary()).toMatchObject({ status: 404 });
    expect(await patient.listSummaries()).toEqual([]);
  });

  it('stores nothing if the account is deleted during generation', async () => {
    const patient = await registerPatient(modelServer);
    runDuringGeneration(() => patient.delete('/account'));

    expect(await patient.requestSummary()).toMatchObject({ status: 401 });
    expect(
      await modelServer.query('SELECT 1 FROM summaries WHERE user_id = $1', [patient.userId]),
    ).toEqual([]);
  });

  it('stores an outdated summary if the draw is edited during generation', async () => {
    const patient = await registerPatient(modelServer);
    const update = buildUpdate(patient.draw, { fasting: 'yes' });
    runDuringGeneration(() => patient.put(`/draws/${patient.draw.id}`, update));
    const initialFingerprint = await readFingerprint(patient);

    const { body: summary } = await patient.requestSummary();

    expect(summary.inputFingerprint).toBe(initialFingerprint);
    expect(await readFingerprint(patient)).not.toBe(initialFingerprint);
  });
});
