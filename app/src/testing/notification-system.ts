/** The phone's side of expo-notifications, expo-task-manager and expo-background-task. */
export const system = {
  permission: { granted: true, canAskAgain: true, status: 'granted' } as any,
  /** What the member will answer to the system's prompt. */
  answer: { granted: true, canAskAgain: true, status: 'granted' } as any,
  /** Every request so far, and those that still show by their identifier. */
  posted: [] as any[],
  tray: new Map<string, any>(),
  lastResponse: null as any,
  handler: null as any,
  responseListeners: new Set<(response: any) => void>(),
  tasks: new Map<string, () => Promise<unknown>>(),
  registeredTasks: new Set<string>(),
};

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export function tapNotification(request: any, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const response = { actionIdentifier, notification: { request } };
  system.lastResponse = response;
  system.responseListeners.forEach((listener) => listener(response));
}

export const runBackgroundTasks = () =>
  Promise.all([...system.registeredTasks].map((name) => system.tasks.get(name)!()));

export function resetSystem() {
  system.permission = system.answer = { granted: true, canAskAgain: true, status: 'granted' };
  system.posted = [];
  system.lastResponse = null;
  system.tray.clear();
  system.registeredTasks.clear();
}

export const notificationsModule = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  DEFAULT_ACTION_IDENTIFIER,
  getPermissionsAsync: jest.fn(async () => system.permission),
  requestPermissionsAsync: jest.fn(async () => (system.permission = system.answer)),
  setNotificationHandler: (handler) => void (system.handler = handler),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationCategoryAsync: jest.fn(async () => null),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async (request) => {
    system.posted.push(request);
    system.tray.set(request.identifier, request);
    return request.identifier;
  }),
  getPresentedNotificationsAsync: async () =>
    [...system.tray.values()].map((request) => ({ request })),
  dismissNotificationAsync: jest.fn(async (identifier) => void system.tray.delete(identifier)),
  dismissAllNotificationsAsync: async () => system.tray.clear(),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    system.responseListeners.add(listener);
    return { remove: () => system.responseListeners.delete(listener) };
  },
};

export const taskManagerModule = { defineTask: (name, task) => void system.tasks.set(name, task) };

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!system.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    system.registeredTasks.add(name);
  },
  unregisterTaskAsync: async (name) => void system.registeredTasks.delete(name),
};
