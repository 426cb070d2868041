import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type Catalogue,
  catalogueSchema,
  type Community,
  readCatalogue,
  SOURCE_LANGUAGE,
} from '@rpg/contract/community';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { request } from '../api/client';
import { createStore, useStore } from '../store';
import { parseStored } from '../stored-json';
import { activateLanguage } from './activate';
import { pickLanguage } from './pick';

// Both belong to the device, and outlive a sign-out.
const CHOICE_KEY = 'rpg.language.choice';
const CATALOGUE_KEY = 'rpg.language.catalogue';

const inUse = createStore({ code: SOURCE_LANGUAGE, revision: '' });
const choice = createStore<string | null>(null);

export const useLanguage = (): string => useStore(inUse).code;
/** Null while the app follows the phone. */
export const useLanguageChoice = (): string | null => useStore(choice);

function apply({ code, revision, messages }: Catalogue): void {
  activateLanguage(code, messages);
  if (Platform.OS === 'web') document.documentElement.lang = code;
  inUse.set({ code, revision });
}

let restored: Promise<void> | undefined;

/** Needs no network, so it also serves a launch in the background. */
export function restoreLanguage(): Promise<void> {
  restored ??= (async () => {
    choice.set(await AsyncStorage.getItem(CHOICE_KEY));
    const saved = parseStored(catalogueSchema, await AsyncStorage.getItem(CATALOGUE_KEY));
    if (saved) apply(saved);
  })().catch(() => undefined);
  return restored;
}

async function load(community: Community, wish: string | null): Promise<void> {
  const phoneTags = getLocales().map(({ languageTag }) => languageTag);
  const wanted = pickLanguage(community, wish, phoneTags);
  const held = inUse.get();
  if (!wanted || (wanted.code === held.code && wanted.revision === held.revision)) return;
  const catalogue = wanted.revision
    ? await request(readCatalogue, { params: { code: wanted.code } })
    : { ...wanted, messages: {} };
  apply(catalogue);
  await AsyncStorage.setItem(CATALOGUE_KEY, JSON.stringify(catalogue)).catch(() => undefined);
}

let turn: Promise<unknown> = Promise.resolve();

/** One change at a time, so that a slow download cannot undo a later choice. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = turn.then(restoreLanguage).then(change);
  turn = done.catch(() => undefined);
  return done;
}

/** Loads the right catalogue unless it is held. After a failure the one in use stays. */
export const followLanguage = (community: Community): Promise<void> =>
  inTurn(() => load(community, choice.get()));

export const chooseLanguage = (community: Community, code: string | null): Promise<void> =>
  inTurn(async () => {
    await load(community, code);
    choice.set(code);
    await (code ? AsyncStorage.setItem(CHOICE_KEY, code) : AsyncStorage.removeItem(CHOICE_KEY));
  });
