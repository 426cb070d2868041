import { createStore } from '../store';

/** Changes whenever the phone joins, leaves or switches a network. */
export const networkIdentity = createStore('unknown');
