import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { connection } from './connection';
import { saved } from './saved';
import { server } from './server';
import { session } from './session';

export const reducer = combineSlices(connection, saved, server, session);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, unknown, UnknownAction>;
export type Task = ThunkAction<Promise<void>, State, unknown, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
