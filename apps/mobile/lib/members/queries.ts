import type { MemberQuery } from '@liftbar/types';
import { usePages } from '../api/use-pages';
import { useSignedIn } from '../session/hooks';

export function useMembers(siteId: string, query: MemberQuery) {
  const { api } = useSignedIn();
  return usePages(['members', siteId, query], async (cursor) => {
    const { members, nextCursor } = await api.listMembers(siteId, {
      ...query,
      cursor,
    });
    return { items: members, nextCursor };
  });
}
