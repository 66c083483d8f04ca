import type { AccountTables } from '../accounts/tables';
import type { CertificateTables } from '../certificates/tables';
import type { CompanyTables } from '../companies/tables';
import type { DocumentTables } from '../documents/tables';
import type { JobTables } from '../jobs/tables';
import type { MailTables } from '../mail/tables';
import type { SignerTables } from '../signers/tables';
import type { StampTables } from '../stamps/tables';
import type { InstallationTables } from './installation';

export type Tables = InstallationTables &
  JobTables &
  MailTables &
  AccountTables &
  CompanyTables &
  SignerTables &
  CertificateTables &
  DocumentTables &
  StampTables;
