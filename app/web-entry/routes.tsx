import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ComponentType } from 'react';
import type { ExpoRoot } from 'expo-router';

import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/QueryView';
import { CallFailure } from '@/lib/api/failure';
import { afterFirstContent } from '@/lib/first-content';
import { queryClient } from '@/lib/query/query-client';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/**
 * The first script holds the layouts and the screens that a visit usually opens on. The router's
 * own splitting would add to it all that any two routes share, which is most of the app.
 */
const firstRoutes = require.context(
  '../src/app',
  true,
  /(_layout|sign-in|banned|not-found|\)\/(index|chat|forum|category\/\[id\]|thread\/\[id\]))\.tsx$/,
);
const routeFiles: string[] = JSON.parse(process.env.EXPO_PUBLIC_ROUTE_FILES!);

const secondScript = {
  queryKey: ['second script'],
  queryFn: () => import('./other-routes').catch(() => Promise.reject(new CallFailure('offline'))),
  staleTime: 'static',
  gcTime: Infinity,
  structuralSharing: false,
  meta: { public: true },
} as const;

afterFirstContent(() => void queryClient.prefetchQuery(secondScript));

function otherScreen(file: string): ComponentType {
  return function OtherScreen() {
    const script = useQuery(secondScript);
    if (!script.data) {
      return (
        <Page title="" back="/">
          <QueryState query={script}>{() => null}</QueryState>
        </Page>
      );
    }
    const Screen = script.data.otherRoutes<{ default: ComponentType }>(file).default;
    return <Screen />;
  };
}

const load = (file: string) =>
  firstRoutes.keys().includes(file) ? firstRoutes(file) : { default: otherScreen(file) };

export const routes = Object.assign(load, firstRoutes, { keys: () => routeFiles }) as RouteContext;
