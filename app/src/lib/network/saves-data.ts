import { createStore } from '../store';

/** Whether to download only what the member opens: on a metered network, or where a browser asks. */
export const savesData = createStore(false);
