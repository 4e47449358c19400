import { Card, Hint, LinkRow } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { MemberBadges } from '../members/MemberBadges';
import type { SiteProps } from './site-screen';

export function SiteCard({
  site,
  now,
  onPress,
}: SiteProps & { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card flush>
      <LinkRow title={site.name} onPress={onPress}>
        <Hint>{t('sites.gateCount', { count: site.gates.length })}</Hint>
        <MemberBadges member={site.membership} now={now} />
      </LinkRow>
    </Card>
  );
}
