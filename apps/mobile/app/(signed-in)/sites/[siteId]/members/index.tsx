import { may } from '@liftbar/access';
import { EmptyState, Note, TextField } from '@liftbar/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../../../../components/members/MemberCard';
import { MemberTools } from '../../../../../components/members/MemberTools';
import {
  siteScreen,
  type SiteProps,
} from '../../../../../components/sites/site-screen';
import { PagedScreen } from '../../../../../components/states/PagedScreen';
import { useMembers } from '../../../../../lib/members/queries';

const TYPING_PAUSE_MS = 250;

function Members({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const pages = useMembers(site.id, { q });
  const manages = may(site.membership, 'manageMembers', now);

  return (
    <PagedScreen
      pages={pages}
      renderItem={({ item }) => (
        <MemberCard member={item} now={now} opens={manages} />
      )}
      header={
        <>
          {manages ? (
            <MemberTools siteId={site.id} />
          ) : (
            <Note icon="eye-outline" text={t('members.readOnly')} />
          )}
          <TextField
            kind="email"
            label={t('members.search')}
            value={typed}
            onChange={setTyped}
            enterKeyHint="search"
          />
        </>
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('members.noMatch')}
          text={t('members.noMatchText')}
        />
      }
    />
  );
}

export default siteScreen(Members, 'viewMembers');
