import { closeSync, openSync, readFileSync } from 'node:fs';

const POLL_MS = 100;

/** Reports each line that is added to a file, until the returned function is called. */
export function followLog(path: string, onLine: (line: string) => void) {
  const file = openSync(path, 'r');
  let unfinished = '';
  const timer = setInterval(() => {
    const lines = (unfinished + readFileSync(file, 'utf8')).split('\n');
    unfinished = lines.pop() ?? '';
    lines.forEach(onLine);
  }, POLL_MS);
  return () => {
    clearInterval(timer);
    closeSync(file);
  };
}
