export { skipToken } from '@reduxjs/toolkit/query/react';
export type { Failure, Outcome } from '../api/failure';
export * from './acting';
export { useOnline } from './connection';
export * from './now';
export * from './reading';
export { useUser } from './session';
export { useSocket, useSocketConnected, useSocketEvent } from './socket';
