import type { MySite } from '@liftbar/types';
import { EmptyState, Select } from '@liftbar/ui';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../lib/events/queries';
import { useSignedIn } from '../../lib/session/hooks';
import { formatDay } from '../../lib/time/format';
import { PagedScreen } from '../states/PagedScreen';
import { EventCard } from './EventCard';
import { WaitingEvents } from './WaitingEvents';

const allOrOne = (
  allLabel: string,
  choices: { id: string; name: string }[]
) => [
  { value: '', label: allLabel },
  ...choices.map(({ id, name }) => ({ value: id, label: name })),
];

/** The events of these sites, which the person can narrow to a site and a gate. */
export function ActivityList({ sites }: { sites: MySite[] }) {
  const { t } = useTranslation();
  const { access } = useSignedIn();
  const [siteId, setSiteId] = useState('');
  const [gateId, setGateId] = useState('');
  const site = sites.find(({ id }) => id === siteId || sites.length === 1);
  const gate = site?.gates.find(({ id }) => id === gateId);
  const pages = useEvents({ siteId: site?.id, gateId: gate?.id });

  function dayHeadingAt(at: string, index: number) {
    const previous = pages.items?.[index - 1];
    return previous && isSameDay(previous.at, at)
      ? undefined
      : formatDay(at, access.now());
  }

  return (
    <PagedScreen
      pages={pages}
      renderItem={({ item, index }) => (
        <EventCard
          event={item}
          dayHeading={dayHeadingAt(item.at, index)}
          withSite={!site}
        />
      )}
      header={
        <>
          {sites.length > 1 && (
            <Select
              label={t('activity.site')}
              options={allOrOne(t('activity.allSites'), sites)}
              value={site?.id ?? ''}
              onChange={setSiteId}
            />
          )}
          {site && site.gates.length > 1 && (
            <Select
              label={t('activity.gate')}
              options={allOrOne(t('members.allGates'), site.gates)}
              value={gate?.id ?? ''}
              onChange={setGateId}
            />
          )}
          <WaitingEvents />
        </>
      }
      empty={
        <EmptyState
          icon="time-outline"
          title={t('activity.empty')}
          text={t('activity.emptyText')}
        />
      }
    />
  );
}
