import { moduleName, type Sighting } from '@liftbar/protocol';
import { Choice, Note } from '@liftbar/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBluetooth, useScanner } from '../../lib/radio/hooks';
import { useSites } from '../../lib/sites/use-sites';
import { useField } from '../forms/use-field';

function strengthOf({ rssi }: Sighting) {
  if (rssi === null || rssi < -80) return 'weak';
  return rssi < -65 ? 'fair' : 'strong';
}

export function ModuleField() {
  const { t } = useTranslation();
  const field = useField<string>('moduleId');
  const { nearby, settled, fault } = useStore(useScanner());
  const { problem } = useBluetooth();
  // Until its first command, a paired module still advertises as unclaimed.
  const paired = useSites().sites?.flatMap(({ gates }) =>
    gates.map(({ moduleId }) => moduleId)
  );
  const options = Object.values(nearby)
    .filter(
      ({ claimed, moduleId }) =>
        moduleId === field.value || (!claimed && !paired?.includes(moduleId))
    )
    .map((sighting) => ({
      value: sighting.moduleId,
      label: moduleName(sighting.moduleId),
      hint: t(`addGate.signal.${strengthOf(sighting)}`),
    }));
  const whileScanning = settled ? 'addGate.none' : 'addGate.searching';

  return (
    <Choice
      {...field}
      label={t('addGate.modules')}
      options={options}
      empty={
        <Note
          icon="search-outline"
          text={t(problem || fault ? 'open.notScanning' : whileScanning)}
        />
      }
    />
  );
}
