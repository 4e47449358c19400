import type { GateEvent } from '@liftbar/types';
import {
  Badge,
  Card,
  Column,
  Hint,
  Row,
  SectionHeading,
  Text,
} from '@liftbar/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { denialReason } from '../../lib/events/wording';
import { useSignedIn } from '../../lib/session/hooks';
import { formatTime } from '../../lib/time/format';

const TONES = {
  open: 'success',
  open_denied: 'danger',
  unknown: 'warning',
  configure: 'muted',
  pair: 'muted',
  remove: 'muted',
} as const;

interface Props {
  event: GateEvent;
  /** For the first event of a day. */
  dayHeading?: string;
  withSite: boolean;
}

export const EventCard = memo(function EventCard({
  event,
  dayHeading,
  withSite,
}: Props) {
  const { t } = useTranslation();
  const { account } = useSignedIn();
  const kind = event.result === 'unknown' ? 'unknown' : event.kind;
  const who =
    event.accountId === account.id ? t('activity.you') : event.accountEmail;
  return (
    <Column>
      {dayHeading && <SectionHeading>{dayHeading}</SectionHeading>}
      <Card>
        <Column gap="xs">
          <Row>
            <Text variant="strong" fill>
              {event.gateName}
            </Text>
            <Hint>{formatTime(event.at)}</Hint>
          </Row>
          <Hint>{withSite ? `${who} · ${event.siteName}` : who}</Hint>
          <Row gap="xs" wrap>
            <Badge tone={TONES[kind]} label={t(`activity.kind.${kind}`)} />
            {event.offline && (
              <Badge tone="warning" label={t('activity.offline')} />
            )}
            {kind === 'open_denied' && (
              <Hint>{denialReason(event.result)}</Hint>
            )}
          </Row>
        </Column>
      </Card>
    </Column>
  );
});
