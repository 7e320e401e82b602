import { runSynchronously } from '../../utils/incrementalTask';
import { areBytesEqual } from '../areBytesEqual';

const bytes = Uint8Array.from({ length: 300_003 }, (_, index) => index);

it('accepts a copy at an unaligned offset', () => {
  expect(runSynchronously(areBytesEqual(bytes.subarray(1), bytes.slice(1)))).toBe(true);
});

it.each([0, 262_143, 262_144, 300_002])('detects a difference at index %i', (index) => {
  const changedBytes = bytes.slice();
  changedBytes[index] += 1;

  expect(runSynchronously(areBytesEqual(bytes, changedBytes))).toBe(false);
});

it('detects a trailing zero byte', () => {
  expect(runSynchronously(areBytesEqual(Uint8Array.of(1), Uint8Array.of(1, 0)))).toBe(false);
});
