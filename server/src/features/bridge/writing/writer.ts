import type { Services } from '../../../core/services';
import type { BoardWriter } from '../../forum/writers/writer';
import type { Sends } from '../../sends/actions';
import { creatingWrites } from './creating';
import { editingWrites } from './editing';
import { moderatingWrites } from './moderating';

/** Checks what the mirror knows, lets the website decide and store, and mirrors its answer. */
export const websiteWriter = (services: Services, finders: Sends['finders']): BoardWriter => ({
  ...creatingWrites(services, finders),
  ...editingWrites(services),
  ...moderatingWrites(services),
});
