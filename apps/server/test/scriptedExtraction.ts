// An extraction child process that follows the command in the uploaded file. A real file cannot
// make the real extraction hang or crash on demand.
import { buildImportCandidate } from '@venula/domain/testing';

process.on('disconnect', () => process.exit());
process.on('message', ({ files, isOcrAllowed }) => {
  const texts = files.map((file) => Buffer.from(file).toString('latin1'));
  const command = texts[0].split(' ').at(-1);

  if (texts[0].includes('scan') && !isOcrAllowed) {
    process.send({ type: 'outcome', outcome: { state: 'needs_ocr' } });
    return;
  }
  if (command === 'crash') process.exit(1);
  if (command === 'hang' || command === 'wait') {
    process.once('SIGUSR2', () => sendReport(texts));
    // The page count carries the process id to the test.
    const progress = { readPageCount: 0, pageCount: process.pid };
    process.send({ type: 'progress', progress }, () => {
      if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
    });
    return;
  }
  sendReport(texts);
});

function sendReport(texts) {
  const candidates = texts.map((rawText) => buildImportCandidate({ rawText, value: process.pid }));
  const report = { candidates, omittedLines: [], unreadPageNumbers: [] };
  process.send({ type: 'outcome', outcome: { state: 'review', report } });
}
