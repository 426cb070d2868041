import { setTimeout as sleep } from 'node:timers/promises';

import { request } from 'playwright-core';
import { inject } from 'vitest';

type Fields = Record<string, string | number>;

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"' };
const decode = (html: string) => html.replace(/&(amp|lt|gt|quot);/g, (entity) => ENTITIES[entity]);

const hiddenFields = (html: string): Fields =>
  Object.fromEntries(
    [...html.matchAll(/<input type="hidden" name="([^"]+)" value="([^"]*)"/g)].map(
      ([, name, value]) => [name, decode(value)],
    ),
  );

/** The form with this id. */
const formIn = (html: string, id: string) =>
  new RegExp(`<form[^>]* id="${id}"[^]*?</form>`).exec(html)?.[0];

const wordsOf = (html: string) =>
  html
    .replace(/^[^]*id="(page-body|main)"/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, 600);

/**
 * A member signed in on the board's own pages, with cookies and forms as in a browser. Do this
 * before linking: phpBB hashes the password anew, which ends the member's sessions in the app.
 */
export async function visitAs({ username, password }: { username: string; password: string }) {
  const browser = await request.newContext({ baseURL: inject('phpbb').url });
  const get = async (path: string) => (await browser.get(path)).text();
  const send = async (path: string, form: Fields) => (await browser.post(path, { form })).text();
  const tokens = new Map<string, Fields>();

  /** Null if the page does not offer the form. */
  async function submit(path: string, formId: string, fields: Fields | ((html: string) => Fields)) {
    const form = formIn(await get(path), formId);
    if (!form) return null;
    // phpBB refuses a form in the second that it was drawn, so its first token is used again.
    const { creation_time, form_token, ...hidden } = hiddenFields(form);
    const kind = path.split('?')[0] + formId;
    if (!tokens.has(kind)) tokens.set(kind, { creation_time, form_token });
    await sleep(Math.max(0, Number(tokens.get(kind)!.creation_time) * 1000 + 1050 - Date.now()));
    const typed = typeof fields === 'function' ? fields(form) : fields;
    return send(path, { ...hidden, ...tokens.get(kind), ...typed });
  }

  /** Asks for an action, and answers "Yes" to its question. Null if none is asked. */
  async function confirm(path: string, asked: Fields = {}, answers: Fields = {}) {
    const form = formIn(await send(path, asked), 'confirm');
    if (!form) return null;
    const action = decode(/action="([^"]*)"/.exec(form)![1]);
    return send(action, { ...hiddenFields(form), ...answers, confirm: 'Yes' });
  }

  const home = await submit('ucp.php?mode=login', 'login', { username, password, login: 'Login' });
  if (!home?.includes('mode=logout')) throw new Error(`No sign-in: ${wordsOf(home ?? '')}`);

  const write = (query: string, fields: Fields) =>
    submit(`posting.php?${query}`, 'postform', { ...fields, post: 'Submit' });
  const quickly = (action: string, threadId: number, answers?: Fields) =>
    confirm(`mcp.php?quickmod=1&action=${action}&t=${threadId}`, {}, answers);
  const inQueue = (action: string, postId: number, answers?: Fields) =>
    confirm(
      `mcp.php?i=queue&p=${postId}`,
      { [`action[${action}]`]: 1, 'post_id_list[]': postId },
      answers,
    );

  return {
    get,
    submit,
    confirm,
    close: () => browser.dispose(),
    offersForm: async (query: string) =>
      Boolean(formIn(await get(`posting.php?${query}`), 'postform')),
    start: (boardId: string, subject: string, message: string) =>
      write(`mode=post&f=${boardId}`, { subject, message }),
    reply: (threadId: number, message: string) =>
      write(`mode=reply&t=${threadId}`, { subject: 'Re', message }),
    edit: (postId: number, subject: string, message: string) =>
      write(`mode=edit&p=${postId}`, { subject, message }),
    deletePost: (postId: number, forGood: boolean) =>
      confirm(
        `posting.php?mode=soft_delete&p=${postId}`,
        {},
        forGood ? { delete_permanent: 1 } : {},
      ),
    /** `lock`, `make_sticky`, `delete_topic`, `restore_topic`, `move`, `fork` and the like. */
    quickly,
    /** `approve`, `disapprove` or `restore`. */
    inQueue,
    split: (threadId: number, postId: number, boardId: string, subject: string) =>
      confirm(`mcp.php?i=main&mode=topic_view&t=${threadId}`, {
        action: 'split_beyond',
        'post_id_list[]': postId,
        to_forum_id: boardId,
        subject,
        mcp_topic_submit: 1,
      }),
    merge: (threadId: number, boardId: string, intoId: number) =>
      confirm(
        `mcp.php?i=main&mode=forum_view&action=merge_topic&f=${boardId}&t=${threadId}&to_topic_id=${intoId}`,
      ),
    sendMessage: (accountId: string, subject: string, message: string) =>
      submit(`ucp.php?i=pm&mode=compose&u=${accountId}`, 'postform', {
        subject,
        message,
        post: 'Submit',
      }),
    openInbox: () => get('ucp.php?i=pm&folder=inbox'),
    readMessage: (id: number) => get(`ucp.php?i=pm&mode=view&p=${id}`),
    deleteMessage: (id: number) => confirm(`ucp.php?i=pm&mode=compose&action=delete&p=${id}`),
  };
}

/** A founder in the admin panel. */
export async function visitAdminPanel(founder: { username: string; password: string }) {
  const visitor = await visitAs(founder);
  const sessionIn = (html: string) => /sid=(\w+)/.exec(html)![1];
  const entrance = `adm/index.php?sid=${sessionIn(await visitor.get('index.php'))}`;
  const panel = await visitor.submit(entrance, 'login', (form) => ({
    username: founder.username,
    [/name="(password_\w+)"/.exec(form)![1]]: founder.password,
    login: 'Login',
  }));
  const page = `adm/index.php?sid=${sessionIn(panel!)}&i=acp_permissions&mode=setting_forum_local`;

  return {
    ...visitor,
    /** 1 is YES, 0 is NEVER and -1 is NO. */
    async setPermission(accountId: string, boardId: string, option: string, value: -1 | 0 | 1) {
      const path = `${page}&type=f_&forum_id[]=${boardId}&user_id[]=${accountId}`;
      const answer = await visitor.submit(path, 'set-permissions', {
        'action[apply_permissions]': 1,
        [`psubmit[${accountId}][${boardId}]`]: 1,
        [`setting[${accountId}][${boardId}][${option}]`]: value,
      });
      if (!answer?.includes('Permissions have been updated'))
        throw new Error(`No permission was set: ${wordsOf(answer ?? '')}`);
      return answer;
    },
  };
}
