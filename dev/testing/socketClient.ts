import { io } from 'socket.io-client';

/** Resolves to a connected socket that records its events. Rejects with the refusal's error code. */
export async function connectSocket(server: { url: string }, token: string | undefined) {
  const socket = io(server.url, { transports: ['websocket'], forceNew: true, auth: { token } });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, events };
}
