import { expect, it } from 'vitest';
import { startOffice } from '../support';

it('the evidence sheet goes to exactly those who get the signed copy, once there is one', async () => {
  const { send, sign, admin, sender, a, b, viewer } = await startOffice();
  const id = await send({ confidential: true });
  const statuses = (part: string) =>
    Promise.all(
      [admin, sender, a, b, viewer].map(
        async member => (await member.get(`/documents/${id}/${part}`)).status
      )
    );
  expect(await statuses('evidence')).toEqual([409, 409, 409, 404, 404]);

  await sign(a, id);
  expect(await statuses('evidence')).toEqual(await statuses('signed'));
  const { headers, body } = await a.get(`/documents/${id}/evidence`);
  expect(headers.get('content-disposition')).toContain('Supply agreement (evidence).pdf');
  expect(body.includes('/DocTimeStamp')).toBe(true);
});
