import '@expo/metro-runtime';
import { App } from '@liftbar/mobile/components/shell/App';
import { registerRootComponent } from 'expo';
import './src/name-picker-dialogs';
import { Panel } from './src/panel/Panel';
import { ports } from './src/ports';
import './src/workbench.css';

registerRootComponent(() => (
  <>
    <main className="phone">
      <App ports={ports} />
    </main>
    <Panel />
  </>
));
