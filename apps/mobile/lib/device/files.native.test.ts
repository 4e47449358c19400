import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { redirectSystemPath } from '../../app/+native-intent';
import { files } from './files';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: () => uri })),
}));

const CONTENT_URI = 'content://downloads/document/raw%3A%2Flist.csv';
const SHARE_URL = 'liftbar://expo-sharing';

describe.each(['cold', 'warm'])('on a %s start', (start) => {
  test.each([
    ['android', CONTENT_URI, null, [CONTENT_URI]],
    ['android', SHARE_URL, CONTENT_URI, [CONTENT_URI]],
    ['android', SHARE_URL, 'https://example.org/list.csv', []],
    [
      'ios',
      'file:///Inbox/my%20list.csv',
      null,
      ['file:///Inbox/my%20list.csv'],
    ],
  ])('%s opening %s with the share %s', async (OS, url, shared, expected) => {
    jest.replaceProperty(Platform, 'OS', OS);
    const initial = start === 'cold';
    const share = (value) =>
      Sharing.getSharedPayloads.mockReturnValue(value ? [{ value }] : []);
    Sharing.clearSharedPayloads.mockImplementation(() => share(null));
    Linking.getInitialURL.mockResolvedValue(initial ? url : null);
    share(initial && shared);

    const read = [];
    files.watchIncoming((file) => read.push(file.read()));
    await new Promise(setImmediate);
    if (!initial) {
      share(shared);
      Linking.addEventListener.mock.lastCall[1]({ url });
    }
    await AppState.addEventListener.mock.lastCall[1]('active');
    expect(read).toEqual(expected);
    expect(redirectSystemPath({ path: url, initial })).toBe(
      initial ? '/' : null
    );
  });
});
