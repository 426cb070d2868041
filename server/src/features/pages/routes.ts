import { PAGE_KEYS, readInfoPage } from '@rpg/contract/pages';
import { nothingHere } from '@rpg/contract/refusal';
import { listVehicles } from '@rpg/contract/vehicles';

import { wholeList } from '../../core/db/paging';
import { found } from '../../core/refusal';
import type { Feature } from '../access/api';
import { pageFileName, servedPageParser } from './page-file';
import { parseVehicles, VEHICLES_FILE } from './vehicle-file';

export const pageRoutes: Feature = (api, { log, files }) => {
  const pages = PAGE_KEYS.map((key) => files.watch(pageFileName(key), servedPageParser(key, log)));
  const vehicles = files.watch(VEHICLES_FILE, parseVehicles);

  api.http(readInfoPage, ({ params }) => {
    const page = pages.find(({ current }) => current.key === params.key);
    return found(page, nothingHere).current;
  });
  api.http(listVehicles, () => wholeList(vehicles.current));
};
