import { createRequire } from 'node:module';
import path from 'node:path';
import Tesseract from 'tesseract.js';

export type Model = 'deu' | 'spa' | 'eng';

/** Two workers let one page use two cores. Each holds about 60 MB. */
export const WORKERS_PER_MODEL = 2;

interface Pool {
  workers: Promise<Tesseract.Worker>[];
  idleWorkers: Promise<Tesseract.Worker>[];
  waitingJobs: ((worker: Promise<Tesseract.Worker>) => void)[];
}

const pools = new Map<Model, Pool>();

async function createWorker(model: Model): Promise<Tesseract.Worker> {
  const packageFile = createRequire(import.meta.url).resolve(`@tesseract.js-data/${model}`);
  const worker = await Tesseract.createWorker(model, Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(packageFile), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    // Lines arrive cut out and scaled, so Tesseract's own layout analysis is skipped.
    tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function getPool(model: Model): Pool {
  const pool = pools.get(model) ?? { workers: [], idleWorkers: [], waitingJobs: [] };
  pools.set(model, pool);
  return pool;
}

function acquireWorker(pool: Pool, model: Model): Promise<Tesseract.Worker> {
  const idleWorker = pool.idleWorkers.pop();
  if (idleWorker !== undefined) return idleWorker;
  if (pool.workers.length === WORKERS_PER_MODEL) {
    return new Promise((resolve) => pool.waitingJobs.push(resolve));
  }
  const worker = createWorker(model);
  pool.workers.push(worker);
  return worker;
}

/** Runs `job` on a free worker of `model`. Workers start on demand and stay until `shutDownOcr`. */
export async function runOnWorker<Result>(
  model: Model,
  job: (worker: Tesseract.Worker) => Promise<Result>,
): Promise<Result> {
  const pool = getPool(model);
  const worker = acquireWorker(pool, model);
  try {
    return await job(await worker);
  } finally {
    const startNextJob = pool.waitingJobs.shift();
    if (startNextJob === undefined) pool.idleWorkers.push(worker);
    else startNextJob(worker);
  }
}

/** Starts all workers of `model`. */
export async function startWorkers(model: Model): Promise<void> {
  const jobs = Array.from({ length: WORKERS_PER_MODEL }, () =>
    runOnWorker(model, () => Promise.resolve()),
  );
  await Promise.all(jobs);
}

/** Stops the OCR workers, which otherwise keep the process alive. Call it when no page is in progress. */
export async function shutDownOcr(): Promise<void> {
  const workers = [...pools.values()].flatMap((pool) => pool.workers);
  pools.clear();
  await Promise.all(workers.map(async (worker) => (await worker).terminate()));
}
