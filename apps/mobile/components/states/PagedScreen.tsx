import { Button, Skeleton } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../lib/api/use-pages';
import { ListScreen, type ListScreenProps } from '../shell/Screen';
import { ConnectionBanner } from './ConnectionBanner';
import { Pending } from './Pending';

interface Props<Item> extends Pick<
  ListScreenProps<Item>,
  'renderItem' | 'header' | 'empty'
> {
  pages: Pages<Item>;
}

/** A list from the server, with its loading, error and offline states. */
export function PagedScreen<Item>({
  pages,
  header,
  empty,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation();
  const { items, error, hasMore, loadMore, reload } = pages;
  const more = error ? (
    <Button variant="secondary" label={t('common.retry')} onPress={loadMore} />
  ) : (
    <Skeleton cards={1} />
  );
  return (
    <ListScreen
      data={items}
      renderItem={renderItem}
      onRefresh={reload}
      onEndReached={hasMore && !error ? loadMore : undefined}
      header={
        <>
          {items && <ConnectionBanner error={error} />}
          {header}
        </>
      }
      empty={items ? empty : <Pending error={error} retry={reload} />}
      footer={hasMore && more}
    />
  );
}
