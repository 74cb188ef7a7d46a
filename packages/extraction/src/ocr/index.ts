export { shutDownOcr } from './recognition/workerPool.ts';
export { recognizePage, warmUpOcr } from './recognizePage.ts';
