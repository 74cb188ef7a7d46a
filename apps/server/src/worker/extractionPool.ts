import { fork, type ChildProcess } from 'node:child_process';
import type { ImportProgress } from '@venula/domain';
import type { Logger } from '../logger.ts';
import type {
  ExtractionMessage,
  ExtractionOutcome,
  ExtractionRequest,
} from './extractionMessages.ts';

interface ExtractionControls {
  /** Aborting it kills the child process. */
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
}

/** Child processes that stay warm between extractions. The caller limits the concurrency. */
export interface ExtractionPool {
  /** Rejects if the extraction is aborted or its process crashes. */
  runExtraction(
    request: ExtractionRequest,
    controls: ExtractionControls,
  ): Promise<ExtractionOutcome>;
  close(): void;
}

interface ExtractionPoolOptions {
  modulePath: string;
  warmProcessCount: number;
  logger: Logger;
}

function requestExtraction(
  child: ChildProcess,
  request: ExtractionRequest,
  { signal, onProgress }: ExtractionControls,
  logger: Logger,
): Promise<ExtractionOutcome> {
  const { promise, resolve, reject } = Promise.withResolvers<ExtractionOutcome>();
  const handleAbort = () => reject(new Error('The extraction was aborted'));
  const handleExit = (exitCode: number | null, exitSignal: string | null) => {
    logger.error({ exitCode, exitSignal }, 'Extraction process exited');
    reject(new Error('The extraction process exited'));
  };
  const handleMessage = (message: ExtractionMessage) => {
    if (message.type === 'progress') return onProgress(message.progress);
    if (message.type === 'outcome') return resolve(message.outcome);
    logger.error({ error: message.error }, 'Extraction threw an unexpected error');
    reject(new Error('The extraction threw an unexpected error'));
  };

  signal.addEventListener('abort', handleAbort);
  child.on('message', handleMessage).on('exit', handleExit);
  child.send(request, (error) => error && reject(error));
  return promise.finally(() => {
    signal.removeEventListener('abort', handleAbort);
    child.off('message', handleMessage).off('exit', handleExit);
  });
}

export function createExtractionPool(options: ExtractionPoolOptions): ExtractionPool {
  const { modulePath, warmProcessCount, logger } = options;
  let isClosed = false;

  function startChild(): ChildProcess {
    // The child parses untrusted files: it gets no secret, and its output may quote a report.
    const child = fork(modulePath, {
      env: {},
      execArgv: [],
      stdio: 'ignore',
      serialization: 'advanced',
    });
    return child.on('error', (error) => logger.error({ err: error }, 'Extraction process failed'));
  }

  const idleChildren = Array.from({ length: warmProcessCount }, startChild);

  function acquireChild(): ChildProcess {
    const child = idleChildren.pop() ?? startChild();
    return child.connected ? child : acquireChild();
  }

  return {
    async runExtraction(request, controls) {
      controls.signal.throwIfAborted();
      const child = acquireChild();
      try {
        const outcome = await requestExtraction(child, request, controls, logger);
        idleChildren.push(child);
        return outcome;
      } catch (error) {
        // Only SIGKILL stops a process that is inside a native or WebAssembly call.
        child.kill('SIGKILL');
        if (!isClosed) idleChildren.unshift(startChild());
        throw error;
      }
    },
    close() {
      isClosed = true;
      for (const child of idleChildren.splice(0)) child.kill('SIGKILL');
    },
  };
}
