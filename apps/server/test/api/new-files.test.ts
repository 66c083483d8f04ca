import { expect, it } from 'vitest';
import { HOUR } from '../../src/platform/clock';
import { withNewFile, type NewFile } from '../../src/platform/storage/new-file';
import { transact } from '../../src/platform/storage/transaction';
import { startServer } from '../support';

async function start() {
  const server = await startServer();
  return {
    server,
    store: (use: (file: NewFile) => Promise<unknown>) =>
      withNewFile(server.services, Buffer.from('content'), use),
    commit: (file: NewFile) => transact(server.services, file.keep),
    async hourPasses() {
      server.clock.advance(HOUR);
      await server.runJobs();
    }
  };
}

it('keeps a file whose row was committed, even if the answer to the commit was lost', async () => {
  const { server, store, commit, hourPasses } = await start();
  const lost = store(async file => {
    await commit(file);
    throw new Error('connection lost');
  });
  await expect(lost).rejects.toThrow('connection lost');
  // A commit that is not seen to succeed runs none of its after-commit actions.
  await store(file =>
    transact(server.services, tx => file.keep({ ...tx, afterCommit: () => undefined }))
  );
  await hourPasses();
  expect(server.storedFiles()).toHaveLength(2);
});

it('removes at once a file whose row was rolled back', async () => {
  const { server, store } = await start();
  const failed = store(file =>
    transact(server.services, async tx => {
      await file.keep(tx);
      throw new Error('rolled back');
    })
  );
  await expect(failed).rejects.toThrow('rolled back');
  expect(server.storedFiles()).toEqual([]);
});

it('removes the file of a process that stood still, which then cannot commit its row', async () => {
  const { server, store, commit, hourPasses } = await start();
  await store(async file => {
    await server.runJobs();
    expect(server.storedFiles()).toHaveLength(1);
    await hourPasses();
    expect(server.storedFiles()).toEqual([]);
    await expect(commit(file)).rejects.toThrow('was removed');
  });
});
