export { isUniqueViolation } from './errors';
export { newId } from './ids';
export type { Database, Db } from './tables';
