import { POSITION_POLL_MS, type LivePosition } from '@freight-match/core';
import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { createElement, type ReactNode } from 'react';
import type { Socket } from 'socket.io-client';
import { useQuery } from '../store';
import { SocketContext } from '../store/socket';
import { useLivePosition } from './use-live-position';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../store', () => ({ ...jest.requireActual('../store/socket'), useQuery: jest.fn() }));

const fix = (minute: number, shipmentId = 'ours') =>
  ({ shipmentId, at: `2027-03-01T09:${minute}:00.000Z` }) as LivePosition;

function watch({ isParty = true } = {}) {
  const refetch = jest.fn();
  const answer = (position: LivePosition | null) =>
    (useQuery as jest.Mock).mockReturnValue({ data: { position }, refetch });
  answer(null);

  const socket = Object.assign(new EventEmitter(), { connected: true });
  const joins = jest.fn((_: unknown, acknowledge: (reply: object) => void) =>
    acknowledge({ ok: isParty }),
  );
  socket.on('join', joins);
  const wrapper = ({ children }: { children: ReactNode }) =>
    createElement(SocketContext, { value: socket as unknown as Socket }, children);
  const hook = renderHook(() => useLivePosition('ours'), { wrapper });

  return {
    ...hook,
    socket,
    joins,
    refetch,
    pollMs: () => (useQuery as jest.Mock).mock.lastCall[2].pollMs,
    push: (position: LivePosition) => act(() => void socket.emit('position', position)),
    poll(position: LivePosition) {
      answer(position);
      hook.rerender({});
    },
    connect(connected: boolean) {
      socket.connected = connected;
      act(() => void socket.emit(connected ? 'connect' : 'disconnect'));
    },
  };
}

test('neither a slow poll nor a late event moves the marker back', () => {
  const { result, push, poll } = watch();
  push(fix(30));
  poll(fix(20));
  push(fix(25));
  expect(result.current).toEqual(fix(30));
  poll(fix(40));
  expect(result.current).toEqual(fix(40));
});

test("another shipment's position is ignored", () => {
  const { result, push } = watch();
  push(fix(30, 'theirs'));
  expect(result.current).toBeNull();
});

test('it polls while the socket is down, then joins again and fetches what it missed', () => {
  const { connect, pollMs, joins, refetch } = watch();
  expect(pollMs()).toBeUndefined();
  connect(false);
  expect(pollMs()).toBe(POSITION_POLL_MS);
  connect(true);
  expect(pollMs()).toBeUndefined();
  expect(joins).toHaveBeenCalledTimes(2);
  expect(refetch).toHaveBeenCalledTimes(2);
});

test('it polls when the join is refused', () => {
  expect(watch({ isParty: false }).pollMs()).toBe(POSITION_POLL_MS);
});

test('closing the screen leaves the room', () => {
  const { socket, unmount } = watch();
  const leave = jest.fn();
  socket.on('leave', leave);
  unmount();
  expect(leave.mock.calls).toEqual([[{ shipmentId: 'ours' }]]);
});
