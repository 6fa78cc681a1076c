export { isUniqueViolation } from './errors';
export { newId } from './ids';
export { unseen } from './planning';
export type { Database, Db } from './tables';
