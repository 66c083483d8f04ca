import workerpool from 'workerpool';
import { readSourceIfLight } from './pdf-source';
import { runPdfTask } from './pdf-tasks';

async function runIfLight(...[name, source, rest]: Parameters<typeof runPdfTask>) {
  const bytes = readSourceIfLight(source);
  return bytes && { result: await runPdfTask(name, bytes, rest) };
}

workerpool.worker({ run: runPdfTask, runIfLight });
