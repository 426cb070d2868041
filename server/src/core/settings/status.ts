import { isPlayLink, PLAY_SCHEMES } from '@rpg/contract/status';
import { z } from 'zod';

import { flag, looseText } from './fields';

export const statusSettings = z
  .strictObject({
    address: looseText
      .refine(
        (address) => /^[\w.:/[\]-]{1,260}$/.test(address) && !address.includes('//'),
        'Write what players type to connect, such as play.example.com:7777.',
      )
      .optional(),
    playLink: looseText
      .refine(isPlayLink, `Write a link that starts with ${PLAY_SCHEMES.join('://, ')}://.`)
      .optional(),
    showPlayers: flag.default(false),
    // Emptying the line takes the note down.
    maintenance: z.string().trim().max(500).nullish(),
  })
  .prefault({});
