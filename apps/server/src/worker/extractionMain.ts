// The entry point of an extraction child process. It handles one request at a time.
import { ExtractionError, extractReport, warmUpExtraction } from '@venula/extraction';
import { describeError } from '../logger.ts';
import type { ExtractionMessage, ExtractionRequest } from './extractionMessages.ts';

class OcrRequiredError extends Error {}

function sendMessage(message: ExtractionMessage): void {
  process.send?.(message);
}

async function handleRequest({ files, today, isOcrAllowed }: ExtractionRequest): Promise<void> {
  try {
    const report = await extractReport(files, {
      today,
      onOcrRequired: () => {
        if (!isOcrAllowed) throw new OcrRequiredError();
      },
      onProgress: (progress) => sendMessage({ type: 'progress', progress }),
    });
    sendMessage({ type: 'outcome', outcome: { state: 'review', report } });
  } catch (error) {
    if (error instanceof OcrRequiredError) {
      sendMessage({ type: 'outcome', outcome: { state: 'needs_ocr' } });
    } else if (error instanceof ExtractionError) {
      sendMessage({ type: 'outcome', outcome: { state: 'failed', failureCode: error.code } });
    } else {
      sendMessage({ type: 'error', error: describeError(error) });
    }
  }
}

process.on('disconnect', () => process.exit());
process.on('message', (request: ExtractionRequest) => void handleRequest(request));
await warmUpExtraction();
