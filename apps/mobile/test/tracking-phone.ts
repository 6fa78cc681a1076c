// Stand-ins for the phone's location, task and keychain modules, and for the server that a phone
// reports to. Their state outlives `jest.isolateModules`, as a phone's outlives its app.
import type { DeviceLocation, FixResult, SentPosition } from '@freight-match/core';

type Task = (body: { data?: unknown; error: null }) => Promise<unknown>;

const fresh = () => ({
  permissions: { foreground: true, background: true, precise: true, services: true },
  /** What the user answers when the system asks. */
  answers: { foreground: true, background: true },
  prompts: [] as string[],
  /** The options of the running location updates. */
  updates: null as Record<string, unknown> | null,
  wakes: null as Record<string, unknown> | null,
  token: 'token-of-ali' as string | null,
  isLocked: false,
  storage: new Map<string, string>(),
});

export const phone = fresh();
const tasks = new Map<string, Task>();

export const resetPhone = (): void => void Object.assign(phone, fresh());

export const deliverLocations = (locations: DeviceLocation[]): Promise<unknown> =>
  tasks.get('trip-location')!({ data: { locations }, error: null });

export const wakeInBackground = (): Promise<unknown> => tasks.get('trip-flush')!({ error: null });

const permission = (kind: 'foreground' | 'background') => async () => ({
  granted: phone.permissions[kind],
  ios: { accuracy: phone.permissions.precise ? 'full' : 'reduced' },
});

const prompt = (kind: 'foreground' | 'background') => async () => {
  phone.prompts.push(kind);
  phone.permissions[kind] = phone.answers[kind];
  return permission(kind)();
};

export const location = {
  Accuracy: { High: 'high' },
  ActivityType: { AutomotiveNavigation: 'automotive' },
  getForegroundPermissionsAsync: permission('foreground'),
  getBackgroundPermissionsAsync: permission('background'),
  requestForegroundPermissionsAsync: prompt('foreground'),
  requestBackgroundPermissionsAsync: prompt('background'),
  hasServicesEnabledAsync: async () => phone.permissions.services,
  startLocationUpdatesAsync: async (_: string, options: object) =>
    void (phone.updates = { ...options }),
  stopLocationUpdatesAsync: async () => void (phone.updates = null),
};

export const taskManager = {
  defineTask: (name: string, task: Task) => void tasks.set(name, task),
  isTaskRegisteredAsync: async () => phone.updates !== null,
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (_: string, options: object) => void (phone.wakes = { ...options }),
  unregisterTaskAsync: async () => void (phone.wakes = null),
};

export const secureStore = {
  getItemAsync: async () => {
    if (phone.isLocked) throw new Error('User interaction is not allowed');
    return phone.token;
  },
};

export const asyncStorage = {
  getAllKeys: async () => [...phone.storage.keys()],
  getItem: async (key: string) => phone.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => void phone.storage.set(key, value),
  removeItem: async (key: string) => void phone.storage.delete(key),
};

export interface Receiver {
  /** Every position of every upload that was answered with 200, in order. */
  received: (SentPosition & { by: string })[];
  /** How uploads are answered. With no reply, so is every other call. */
  answer: number | 'no reply';
  judge: (position: SentPosition) => FixResult;
  /** Runs while an upload is on its way. */
  meanwhile?: () => unknown;
}

/** Answers `GET /me` and `POST /positions`, taking `token-of-ali` to be the token of `ali`. */
export function receiveUploads(): Receiver {
  const receiver: Receiver = { received: [], answer: 200, judge: () => ({ status: 'accepted' }) };
  const reply = (status: number, body: object) => new Response(JSON.stringify(body), { status });

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (receiver.answer === 'no reply') throw new TypeError('Network request failed');
    const by = new Headers(init?.headers).get('authorization')!.replace('Bearer token-of-', '');
    if (String(url).endsWith('/me')) return reply(200, { id: by });
    if (receiver.answer !== 200)
      return reply(receiver.answer, { error: { code: 'no', message: 'No' } });

    const { positions } = JSON.parse(init?.body as string) as { positions: SentPosition[] };
    await receiver.meanwhile?.();
    receiver.received.push(...positions.map((position) => ({ ...position, by })));
    return reply(200, { results: positions.map(receiver.judge) });
  });
  return receiver;
}
