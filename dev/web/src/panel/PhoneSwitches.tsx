import { runtimeOf } from '@liftbar/mobile/lib/session/runtime';
import { shareFileIntoApp } from '../files';
import { ports } from '../ports';
import { useSwitches, type Switches } from '../switches';

interface CheckProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Check({ label, checked, onChange }: CheckProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

export function PhoneSwitches() {
  const switches = useSwitches();
  const set = useSwitches.setState;
  return (
    <section>
      <h2>This phone</h2>
      <label>
        Bluetooth
        <select
          value={switches.bluetooth}
          onChange={({ target }) =>
            set({ bluetooth: target.value as Switches['bluetooth'] })
          }
        >
          <option value="ready">On</option>
          <option value="off">Off</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <Check
        label="Airplane mode"
        checked={switches.airplane}
        onChange={(airplane) => set({ airplane })}
      />
      <Check
        label="Drop the next link"
        checked={switches.dropNextLink}
        onChange={(dropNextLink) => set({ dropNextLink })}
      />
      {/* A browser has no pull gesture. */}
      <button
        onClick={() => runtimeOf(ports).store.getState().signedIn?.sync()}
      >
        Pull to refresh
      </button>
      <button onClick={shareFileIntoApp}>Share a file into the app</button>
      <p>Each browser window is its own phone.</p>
    </section>
  );
}
