export { SEED_PASSWORD } from '../../src/seeding';
export * from './api-client';
export * from './in-process';
export * from './scratch';
export * from './spawned';
export * from './company';
export * from './forms';
export * from './office';
export * from './registration';
