import input from '@inquirer/input';
import password from '@inquirer/password';
import select from '@inquirer/select';

export const askText = async (message: string, offered?: string): Promise<string> =>
  (await input({ message, default: offered, required: true })).trim();

/** The last attempt can be edited, or cleared to skip the question. */
export const askOptional = async (message: string, last?: string): Promise<string | undefined> =>
  (await input({ message, default: last, prefill: 'editable' })).trim() || undefined;

export const askSecret = async (message: string, last?: string): Promise<string | undefined> =>
  (await password({ message: last ? `${message} (empty keeps it)` : message, mask: true })) || last;

export const askOneOf = (message: string, names: Record<string, string>, offered?: string) =>
  select({
    message,
    default: offered,
    pageSize: 10,
    choices: Object.entries(names).map(([value, name]) => ({ value, name })),
  });

/** Reads `host` or `host:port`. Anything else stays in the host, where the settings refuse it. */
export async function askAddress(message: string, last?: { host: string; port?: number }) {
  const typed = await askText(message, last && [last.host, last.port].filter(Boolean).join(':'));
  const [, host, port] = /^([^:]+):(\d+)$/.exec(typed) ?? [];
  return host ? { host, port: Number(port) } : { host: typed };
}
