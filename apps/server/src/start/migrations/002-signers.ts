import type { Database } from '../../platform/storage/database';
import { addIndex, belongsTo, primary, required } from './columns';

export async function createSigners(db: Database): Promise<void> {
  await db.schema
    .createTable('signers')
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('email', 'text', required)
    .addColumn('fullName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('sealedNationalId', 'bytea', required)
    .addColumn('idPhotoKey', 'text')
    .addColumn('selfieKey', 'text')
    .addColumn('submissionId', 'text', required)
    .addColumn('submittedBy', 'text', column => column.references('users.id'))
    .addColumn('consentAt', 'text', required)
    .addColumn('verification', 'text', required)
    .addColumn('verifier', 'text')
    .addColumn('reviewedBy', 'text', column => column.references('users.id'))
    .addColumn('decidedAt', 'text')
    .addColumn('rejectCode', 'text')
    .addColumn('rejectNote', 'text')
    .addColumn('certificateRequestedAt', 'text')
    .addColumn('leftAt', 'text')
    .execute();
  await addIndex(db, 'signers', ['companyId', 'email'], 'unique');
  await addIndex(db, 'signers', ['companyId', 'searchText']);

  await db.schema
    .createTable('authorities')
    .addColumn('id', 'text', primary)
    .addColumn('rootDer', 'bytea', required)
    .addColumn('sealedRootKey', 'bytea', required)
    .addColumn('issuerDer', 'bytea', required)
    .addColumn('sealedIssuerKey', 'bytea', required)
    .execute();

  await db.schema
    .createTable('certificates')
    .addColumn('serial', 'text', primary)
    .addColumn('authorityId', 'text', belongsTo('authorities'))
    .addColumn('signerId', 'text', column => column.references('signers.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('der', 'bytea', required)
    .addColumn('sealedKey', 'bytea')
    .addColumn('validFrom', 'text', required)
    .addColumn('validTo', 'text', required)
    .addColumn('revokedAt', 'text')
    .addColumn('compromisedAt', 'text')
    .execute();
  await addIndex(db, 'certificates', ['signerId', 'generation'], 'unique');
  await addIndex(db, 'certificates', ['compromisedAt']);
}
