import { may, type Right } from '@liftbar/access';
import { Button, Card, LinkRow, SectionHeading, showToast } from '@liftbar/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useEdit } from '../../lib/api/use-edit';
import { useSignedIn } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';
import type { SiteProps } from './site-screen';

export function SiteLinks({ site, now }: SiteProps) {
  const { t } = useTranslation();
  const { api } = useSignedIn();
  const can = (right: Right) => may(site.membership, right, now);
  const goTo = (page: string) => () => router.push(`/sites/${site.id}/${page}`);
  const deletion = useEdit(
    async () => {
      await api.deleteSite(site.id);
      return { title: t('siteHome.deleted') };
    },
    { closesScreen: true }
  );

  function confirmDeletion() {
    if (site.gates.length > 0)
      return showToast({ tone: 'warning', title: t('refusal.siteHasGates') });
    ask({
      title: t('siteHome.deleteTitle', { name: site.name }),
      text: t('siteHome.deleteText'),
      confirmLabel: t('siteHome.delete'),
      onConfirm: deletion.mutate,
    });
  }

  return (
    <>
      <SectionHeading>{t('siteHome.manage')}</SectionHeading>
      <Card flush>
        {can('manageGates') && (
          <LinkRow
            icon="add-circle-outline"
            title={t('addGate.title')}
            onPress={goTo('gates/new')}
          />
        )}
        {can('viewMembers') && (
          <LinkRow
            icon="people-outline"
            title={t('members.title')}
            onPress={goTo('members')}
          />
        )}
        {/* An Operator gets the link too: the screen says why it is empty. */}
        {(can('inviteGuests') || can('viewMembers')) && (
          <LinkRow
            icon="person-add-outline"
            title={t('guests.title')}
            onPress={goTo('guests')}
          />
        )}
        <LinkRow
          icon="time-outline"
          title={t('activity.title')}
          onPress={goTo('activity')}
        />
      </Card>
      {can('deleteSite') && (
        <Button
          variant="danger"
          label={t('siteHome.delete')}
          busy={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}
