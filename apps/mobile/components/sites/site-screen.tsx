import { whyNot, type Right } from '@liftbar/access';
import type { MySite } from '@liftbar/types';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useSites } from '../../lib/sites/use-sites';
import { Screen } from '../shell/Screen';
import { Pending } from '../states/Pending';
import { Unavailable } from '../states/Unavailable';

export interface SiteProps {
  site: MySite;
  now: number;
}

/** A screen of the site in the address, for members who hold the right. */
export function siteScreen(Content: ComponentType<SiteProps>, right?: Right) {
  return function SiteScreen() {
    const { siteId } = useLocalSearchParams<{ siteId: string }>();
    const { sites, error, refresh, now } = useSites();
    const site = sites?.find(({ id }) => id === siteId);

    if (!sites)
      return (
        <Screen>
          <Pending error={error} retry={refresh} />
        </Screen>
      );
    if (!site) return <Unavailable />;
    const reason = right && whyNot(site.membership, right, now);
    return reason ? (
      <Unavailable reason={reason} />
    ) : (
      <Content site={site} now={now} />
    );
  };
}
