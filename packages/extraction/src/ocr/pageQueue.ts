/** While one page is prepared on the main thread, the other keeps the workers busy. More only cost memory. */
const MAX_ACTIVE_PAGE_COUNT = 2;

let activePageCount = 0;
const waitingPages: (() => void)[] = [];

/** Runs `readPage` once fewer than the maximum of pages are in progress, in the order of the calls. */
export async function enqueuePage<Result>(readPage: () => Promise<Result>): Promise<Result> {
  if (activePageCount < MAX_ACTIVE_PAGE_COUNT) activePageCount += 1;
  else await new Promise<void>((resolve) => waitingPages.push(resolve));
  try {
    return await readPage();
  } finally {
    const startNextPage = waitingPages.shift();
    if (startNextPage === undefined) activePageCount -= 1;
    else startNextPage();
  }
}
