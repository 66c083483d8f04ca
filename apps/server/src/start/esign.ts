#!/usr/bin/env node
import { createProgram } from './cli/program';
import { OperatorError } from '../platform/operator-error';
import { isOutOfSpace } from '../platform/storage/error-code';

function explain(error: unknown): unknown {
  if (error instanceof OperatorError) return error.message;
  return isOutOfSpace(error) ? 'The disk is full. Free some space and try again.' : error;
}

// The database, the outbox and the files are for this user's eyes only.
process.umask(0o077);

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
