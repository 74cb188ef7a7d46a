import { hash } from 'node:crypto';

export function hashText(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
