import type { WatcherEvents } from '@freight-match/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Socket } from 'socket.io-client';
import { useSocket, useSocketConnected } from '../store';

/** One shipment's positions, or those of all the company's vehicles. */
export type Room = { shipmentId: string } | 'fleet';

/**
 * Keeps the socket in a room while the screen is in view, and says whether it is in there now.
 * `onJoin` runs after every join, since nothing sent before it was heard.
 */
export function useRoom(room: Room | null, onJoin: () => void): boolean {
  const socket: Socket<object, WatcherEvents> | null = useSocket();
  const isConnected = useSocketConnected();
  const isInView = useIsFocused();
  const isWanted = room !== null && isConnected && isInView;
  const shipmentId = room === 'fleet' ? undefined : room?.shipmentId;
  const [isJoined, setJoined] = useState(false);
  const joined = useEffectEvent(onJoin);

  useEffect(() => {
    if (!socket || !isWanted) return;
    let hasLeft = false;
    const acknowledge = ({ ok }: { ok: boolean }): void => {
      if (hasLeft) return;
      setJoined(ok);
      joined();
    };
    if (shipmentId) socket.emit('join', { shipmentId }, acknowledge);
    else socket.emit('joinFleet', acknowledge);

    return () => {
      hasLeft = true;
      setJoined(false);
      // A dropped socket has left already, and would send this after its next join.
      if (!socket.connected) return;
      if (shipmentId) socket.emit('leave', { shipmentId });
      else socket.emit('leaveFleet');
    };
  }, [socket, isWanted, shipmentId]);

  return isJoined;
}
