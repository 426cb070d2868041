import './plural-rules';

import { SOURCE_LANGUAGE } from '@rpg/contract/community';

import { activateLanguage } from './activate';

activateLanguage(SOURCE_LANGUAGE);
