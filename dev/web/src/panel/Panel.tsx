import type { PanelState } from '@liftbar/stack/panel-state';
import { useEffect, useState } from 'react';
import { DemoLogins } from './DemoLogins';
import { ModuleTile } from './ModuleTile';
import { PhoneSwitches } from './PhoneSwitches';

const POLL_MS = 400;

function usePanelState() {
  const [state, setState] = useState<PanelState>({ modules: [], mail: [] });
  useEffect(() => {
    const poll = () =>
      fetch('/dev/panel')
        .then((response) => response.json())
        .then(setState, () => {});
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

export function Panel() {
  const { modules, mail } = usePanelState();
  const [open, setOpen] = useState(false);
  return (
    <aside aria-label="Simulator" className={open ? 'panel open' : 'panel'}>
      <button
        className="handle"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        Simulator
      </button>
      <div className="sheet">
        <section className="wide">
          <h2>
            Simulated modules
            <button
              onClick={() => fetch('/dev/panel/modules', { method: 'POST' })}
            >
              New module
            </button>
          </h2>
          <div className="modules">
            {modules.map((unit) => (
              <ModuleTile key={unit.moduleId} {...unit} />
            ))}
          </div>
        </section>
        <PhoneSwitches />
        <DemoLogins />
        <section className="wide">
          <h2>Caught mail</h2>
          {mail.length === 0 && (
            <p>Sign-in codes and invitations appear here.</p>
          )}
          {mail.map(({ to, subject }, index) => (
            <div key={index} className="line">
              <b>{subject}</b>
              <span>{to}</span>
            </div>
          ))}
        </section>
      </div>
    </aside>
  );
}
