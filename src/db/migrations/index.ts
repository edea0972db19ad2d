import { CREATE_RECORDS } from './001-records';
import { CREATE_PUBLISHING } from './002-publishing';

/** The migration at index n produces `user_version` n + 1. Append only; never edit a released one. */
export const MIGRATIONS: readonly string[] = [CREATE_RECORDS, CREATE_PUBLISHING];
