import type { WebsiteSettings } from '../../core/settings/website';
import { bridgeSource } from '../bridge/accounts';
import type { AccountSource } from './account-source';
import { hookSource } from './hook';
import { accountQueriesOf } from './presets';
import { sqlSource } from './sql-source';

/** Null where no website is linked. */
export function accountSourceOf(website: WebsiteSettings): AccountSource | null {
  if (website.bridge) return bridgeSource(website.bridge);
  if (website.hook) return hookSource(website.hook);
  const queries = accountQueriesOf(website);
  return queries && sqlSource(queries);
}
