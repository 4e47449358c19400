import { moduleName } from '@liftbar/protocol';
import type { PanelState } from '@liftbar/stack/panel-state';
import { useSwitches } from '../switches';
import { Check } from './PhoneSwitches';

export function ModuleTile({
  moduleId,
  gateName,
  setupCode,
  claimed,
  pulses,
  armUp,
}: PanelState['modules'][number]) {
  const { outOfRange } = useSwitches();
  const others = outOfRange.filter((id) => id !== moduleId);
  return (
    <article aria-label={moduleName(moduleId)}>
      <svg
        viewBox="0 0 180 110"
        role="img"
        aria-label={armUp ? 'Arm up' : 'Arm down'}
      >
        <rect y="104" width="180" height="6" rx="3" className="road" />
        <g className={armUp ? 'arm up' : 'arm'}>
          <path d="M36 78h104" className="pole" />
          <path d="M56 78h84" className="stripes" />
        </g>
        <rect x="24" y="66" width="24" height="38" rx="5" className="post" />
        <circle cx="36" cy="78" r="4" fill="white" />
      </svg>
      <h3>{(claimed && gateName) || (claimed ? 'Claimed' : 'Unclaimed')}</h3>
      <p>
        {moduleName(moduleId)} · pulses: {pulses}
      </p>
      <p>
        Setup code{' '}
        <b>
          {setupCode.slice(0, 4)} {setupCode.slice(4)}
        </b>
      </p>
      <div className="line">
        <Check
          label="In range"
          checked={!outOfRange.includes(moduleId)}
          onChange={(near) =>
            useSwitches.setState({
              outOfRange: near ? others : [...others, moduleId],
            })
          }
        />
        <button
          title="Press the reset button inside the unit"
          onClick={() =>
            fetch(`/dev/panel/modules/${moduleId}/reset`, { method: 'POST' })
          }
        >
          Wipe
        </button>
      </div>
    </article>
  );
}
