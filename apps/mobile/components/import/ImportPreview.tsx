import { Badge, Button, EmptyState, Hint, Row, Text } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../lib/api/failures';
import { useEdit } from '../../lib/api/use-edit';
import { useImportPreview } from '../../lib/import/queries';
import type { ListFile } from '../../lib/ports';
import { useSignedIn } from '../../lib/session/hooks';
import { ListScreen, Screen } from '../shell/Screen';
import type { SiteProps } from '../sites/site-screen';
import { Pending } from '../states/Pending';
import { ImportRowCard } from './ImportRowCard';

export function ImportPreview({
  site,
  file,
  now,
}: SiteProps & { file: ListFile }) {
  const { t } = useTranslation();
  const { api } = useSignedIn();
  const { preview, error, retry } = useImportPreview(site.id, file);
  const commit = useEdit(
    async (bytes: Uint8Array<ArrayBuffer>) => {
      const { added } = await api.importMembers(site.id, bytes, {
        dryRun: false,
      });
      return {
        title: t('listImport.added', { count: added }),
        detail: site.name,
      };
    },
    { closesScreen: true }
  );

  if (!preview) {
    return (
      <Screen>
        {isRefusal(error) && error.status < 429 ? (
          <EmptyState
            icon="document-outline"
            title={t('listImport.refused')}
            text={error.message}
          />
        ) : (
          <Pending error={error} retry={retry} />
        )}
      </Screen>
    );
  }

  const { rows, bytes } = preview;
  const valid = rows.filter((row) => !row.error).length;
  const errors = rows.length - valid;
  return (
    <ListScreen
      data={rows}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => <ImportRowCard row={item} now={now} />}
      header={
        rows.length > 0 && (
          <>
            <Text variant="title">{site.name}</Text>
            <Row wrap>
              <Badge
                tone={valid > 0 ? 'success' : 'muted'}
                label={t('listImport.validRows', { count: valid })}
              />
              <Badge
                tone={errors > 0 ? 'danger' : 'muted'}
                label={t('listImport.errors', { count: errors })}
              />
            </Row>
            {errors > 0 && <Hint>{t('listImport.skipped')}</Hint>}
            <Button
              label={t('listImport.add', { count: valid })}
              disabled={valid === 0}
              busy={commit.isPending}
              onPress={() => commit.mutate(bytes)}
            />
          </>
        )
      }
      empty={
        <EmptyState
          icon="document-outline"
          title={t('listImport.empty')}
          text={t('listImport.emptyText')}
        />
      }
    />
  );
}
