import { MessageChannel } from 'node:worker_threads';

/**
 * Gives back the memory behind these bytes, which are empty afterwards. Left to the collector,
 * several uploads' worth would pile up in each worker.
 */
export function freeNow(...views: Uint8Array[]): void {
  // Small buffers are cut from a pool that others share.
  const owned = views.filter(view => view.length > Buffer.poolSize).map(view => view.buffer);
  const { port1: nowhere } = new MessageChannel();
  nowhere.close();
  nowhere.postMessage(null, [...new Set(owned)] as ArrayBuffer[]);
}
