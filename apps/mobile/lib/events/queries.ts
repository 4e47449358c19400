import type { EventQuery } from '@liftbar/types';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { usePages } from '../api/use-pages';
import { useSignedIn } from '../session/hooks';

const EVENTS = 'events';

/** Reloads when its screen comes into view, and when this phone's queue empties. */
export function useEvents(query: EventQuery) {
  const { api, events: queue } = useSignedIn();
  const queries = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const reload = () =>
        void queries.invalidateQueries({ queryKey: [EVENTS] });
      reload();
      return queue.store.subscribe(
        (now, before) => now.waiting === 0 && before.waiting > 0 && reload()
      );
    }, [queries, queue])
  );
  return usePages([EVENTS, query], async (cursor) => {
    const { events, nextCursor } = await api.listEvents({ ...query, cursor });
    return { items: events, nextCursor };
  });
}
