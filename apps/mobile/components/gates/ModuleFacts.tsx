import { moduleName } from '@liftbar/protocol';
import type { Gate } from '@liftbar/types';
import { Badge, Card, Hint, Row, Text } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../lib/time/format';

export function ModuleFacts({ gate, now }: { gate: Gate; now: number }) {
  const { t } = useTranslation();
  const facts = [
    [
      t('gateSettings.lastSeen'),
      gate.lastSeenAt
        ? formatMoment(gate.lastSeenAt, now)
        : t('gateSettings.never'),
    ],
    [t('gateSettings.firmware'), gate.firmware],
    [t('gateSettings.moduleId'), gate.moduleId.toUpperCase()],
  ];
  return (
    <Card>
      <Row>
        <Text variant="strong" fill>
          {moduleName(gate.moduleId)}
        </Text>
        <Badge tone="success" label={t('gateSettings.active')} />
      </Row>
      {facts.map(([label, value]) => (
        <Row key={label} accessible>
          <Hint fill>{label}</Hint>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </Card>
  );
}
