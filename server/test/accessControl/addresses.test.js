import { expect, test } from 'vitest';

import { isAllowedAddress } from '../../src/accessControl/addresses.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '127.255.0.9', '::1', '::ffff:127.0.0.1', '::ffff:7f00:1'];

test.for(['10.0.0.5', '172.16.4.2', '192.168.1.20', 'fd12:3456::1', '203.0.113.7', '2001:db8::1'])(
  'allows the private or public address %s',
  (address) => {
    expect(isAllowedAddress(address, { allowLoopback: false })).toBe(true);
  }
);

test.for([
  '169.254.0.1',
  '169.254.255.255',
  '::ffff:169.254.0.1',
  'fe80::1',
  'fe80::1%eth0',
  'febf::1',
  '0.0.0.0',
  '::',
  '::ffff:0.0.0.0',
])('rejects the link-local or unspecified address %s even with allowLoopback', (address) => {
  expect(isAllowedAddress(address, { allowLoopback: true })).toBe(false);
});

test.for(LOOPBACK_ADDRESSES)('rejects %s without allowLoopback', (address) => {
  expect(isAllowedAddress(address, { allowLoopback: false })).toBe(false);
});

test.for(LOOPBACK_ADDRESSES)('allows %s with allowLoopback', (address) => {
  expect(isAllowedAddress(address, { allowLoopback: true })).toBe(true);
});

test('rejects a string that is not an IP address', () => {
  expect(isAllowedAddress('gate.example', { allowLoopback: true })).toBe(false);
});
