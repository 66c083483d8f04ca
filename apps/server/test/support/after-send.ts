import { QUIET } from '../../src/features/documents/notices/notify';
import { RecipientRefused } from '../../src/platform/mail/mailer';
import { startOffice } from './office';

export const VENDOR = 'vendor@mitra.test';

/** The office with a verified outsider, and a mail server that can refuse addresses or be down. */
export async function startFollowing() {
  const office = await startOffice();
  const { server, companyId, admin } = office;
  const post = { refused: new Set<string>(), isDown: false };
  server.services.mailer.send = async mail => {
    if (post.isDown) throw new Error('Connection refused');
    if (post.refused.has(mail.to)) throw new RecipientRefused('550 5.1.1');
    server.mails.push(mail);
  };
  const members = `/companies/${companyId}/members`;
  const { items } = (await admin.get(members)).body;
  const read = new Set<unknown>();

  return {
    ...office,
    post,
    vendorId: await server.seed.signer({ companyId, email: VENDOR, fullName: 'Hendra Wijaya' }),
    memberPath: (name: string) =>
      `${members}/${items.find(({ email }) => email === `${name}@demo.test`).id}`,
    /** Lets any burst end, and gives the mail that is new since the last look, codes aside. */
    async newMail(to: string) {
      for (let round = 0; round < 2; round++) {
        await server.runJobs();
        server.clock.advance(QUIET);
      }
      const all = await office.mailsTo(to.includes('@') ? to : `${to}@demo.test`);
      return all.filter(mail => !read.has(mail) && read.add(mail));
    }
  };
}

/** The English half of each subject. */
export const subjects = (mails: { subject: string }[]) =>
  mails.map(mail => mail.subject.split(' / ').at(-1));
