import { readServerAddress } from './server-address';

test.each([
  [undefined, true, { problem: 'missing' }],
  [' ', false, { problem: 'missing' }],
  ['gates.example.org', true, { problem: 'notHttps' }],
  ['http://gates.example.org', false, { problem: 'notHttps' }],
  ['http://localhost:3000', true, { url: 'http://localhost:3000' }],
  [
    'https://gates.example.org/api/ ',
    false,
    { url: 'https://gates.example.org/api' },
  ],
])('%j, with HTTP allowed: %s', (setting, allowHttp, expected) => {
  expect(readServerAddress(setting, allowHttp)).toEqual(expected);
});
