import type { LongTermTables } from '../features/documents/long-term/tables';
import type { SendingTables } from '../features/documents/sending/tables';
import type { AccountTables } from '../features/accounts/tables';
import type { CertificateTables } from '../features/certificates/tables';
import type { CompanyTables } from '../features/companies/tables';
import type { DocumentTables } from '../features/documents/tables';
import type { SignerTables } from '../features/signers/tables';
import type { StampTables } from '../features/stamps/tables';

declare module '../platform/storage/tables' {
  interface Tables
    extends
      AccountTables,
      CertificateTables,
      SignerTables,
      CompanyTables,
      DocumentTables,
      StampTables,
      SendingTables,
      LongTermTables {}
}
