import { Button, Row, showToast } from '@liftbar/ui';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { failureNotice } from '../../lib/api/failures';
import { useSignedIn } from '../../lib/session/hooks';

const onError = (error: unknown) => showToast(failureNotice(error));

export function MemberTools({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { api, phone } = useSignedIn();
  const exporting = useMutation({
    mutationFn: async () =>
      phone.files.share('liftbar-members.csv', await api.getTemplate(siteId)),
    onError,
  });
  const picking = useMutation({
    mutationFn: () => phone.files.pick(),
    onSuccess: (file) =>
      file && phone.store.setState({ pendingImport: { file, siteId } }),
    onError,
  });

  return (
    <>
      <Button
        icon="add"
        label={t('members.add')}
        onPress={() => router.push(`/sites/${siteId}/members/new`)}
      />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t('listImport.export')}
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
        <Button
          compact
          variant="secondary"
          label={t('listImport.pick')}
          onPress={picking.mutate}
        />
      </Row>
    </>
  );
}
