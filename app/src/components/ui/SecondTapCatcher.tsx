import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStore, useStore } from '@/lib/store';

/** The longest pause within a double tap on Android. A deliberate tap comes later. */
const SECOND_TAP_MS = 300;

const closedOverlays = createStore(0);

function SecondTapCatcher() {
  const [catching, setCatching] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setCatching(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return catching && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Takes the second half of a double tap, which would answer a question that nobody has read. */
export function CatcherInOverlay() {
  useEffect(() => () => closedOverlays.set(closedOverlays.get() + 1), []);
  return <SecondTapCatcher />;
}

/** Takes the second half of a double tap that closed an overlay, which would hit what lay under it. */
export function CatcherUnderOverlays() {
  const closed = useStore(closedOverlays);
  const [closedAtStart] = useState(closed);
  return closed > closedAtStart && <SecondTapCatcher key={closed} />;
}
