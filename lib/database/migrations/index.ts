import { INITIAL_ACCOUNTS_SCHEMA, INITIAL_USER_SCHEMA } from './initialSchemas';
import { CONVERT_TO_ROWID_TABLES } from './rowidTables';

// The migration at index N upgrades user_version N to N + 1. Append only.
export const USER_MIGRATIONS = [INITIAL_USER_SCHEMA, CONVERT_TO_ROWID_TABLES];
export const ACCOUNTS_MIGRATIONS = [INITIAL_ACCOUNTS_SCHEMA];
