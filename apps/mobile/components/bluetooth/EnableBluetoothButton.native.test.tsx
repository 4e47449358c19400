import { i18n } from '@liftbar/i18n';
import { createMemoryPorts } from '@liftbar/stand-ins/memory-ports';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createPhone } from '../../lib/phone';
import { RuntimeContext } from '../../lib/session/hooks';
import { ask } from '../shell/Questions';
import { EnableBluetoothButton } from './EnableBluetoothButton';

jest.mock('../shell/Questions', () => ({ ask: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

test.each([
  ['denied', true, 1],
  ['denied', false, 0],
  ['off', true, 0],
])(
  'Bluetooth %s, location needed: %s, explanations: %i',
  (status, needsLocation, explanations) => {
    ask.mockReset().mockImplementation(({ text, onConfirm }) => {
      expect(text).toContain('never reads or stores where you are');
      onConfirm();
    });
    const bluetooth = {
      needsLocation,
      watch: (listener) => listener(status),
      fix: jest.fn(async () => {}),
    };
    render(
      <I18nextProvider i18n={i18n}>
        <RuntimeContext
          value={{ phone: createPhone({ ...createMemoryPorts(), bluetooth }) }}
        >
          <EnableBluetoothButton />
        </RuntimeContext>
      </I18nextProvider>
    );
    fireEvent.press(screen.getByText('Enable Bluetooth'));
    expect(ask).toHaveBeenCalledTimes(explanations);
    expect(bluetooth.fix.mock.calls).toEqual([[status]]);
  }
);
