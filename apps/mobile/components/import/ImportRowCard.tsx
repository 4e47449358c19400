import { ROLES, type ImportRow } from '@liftbar/types';
import { Badge, Card, Column, Hint, Row, Text } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { formatEnd } from '../../lib/time/format';

export function ImportRowCard({ row, now }: { row: ImportRow; now: number }) {
  const { t } = useTranslation();
  const role = ROLES.find((known) => known === row.role);
  const describeTerms = () =>
    [
      role && t(`role.${role}`),
      row.validUntil
        ? t('members.until', { when: formatEnd(row.validUntil, now) })
        : t('members.noEnd'),
      row.gates.replaceAll(';', ', ') || t('members.allGates'),
    ].join(' · ');

  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Hint fill>{t('listImport.line', { line: row.line })}</Hint>
          <Badge
            tone={row.error ? 'danger' : 'success'}
            label={t(row.error ? 'listImport.error' : 'listImport.valid')}
          />
        </Row>
        <Text variant="strong">{row.email || t('listImport.noEmail')}</Text>
        {row.error ? (
          <Hint color="danger">{row.error}</Hint>
        ) : (
          <Hint>{describeTerms()}</Hint>
        )}
      </Column>
    </Card>
  );
}
