import { listAdmins } from '@rpg/contract/admin-list';
import { type PageKey, readInfoPage } from '@rpg/contract/pages';
import { listVehicles } from '@rpg/contract/vehicles';

import { callQuery } from '../query/options';

export const infoPageQuery = (key: PageKey) =>
  callQuery(readInfoPage, { params: { key } }, { persist: 'essential' });

export const vehiclesQuery = callQuery(listVehicles, {}, { persist: 'essential' });

export const adminsQuery = callQuery(listAdmins, {}, { persist: true });
