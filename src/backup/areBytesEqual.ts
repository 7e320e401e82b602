import type { IncrementalTask } from '../utils/incrementalTask';

const WORDS_PER_STEP = 65_536;

/** Copies `bytes` into zero-padded 32-bit words, which Hermes compares four times as fast. */
function copyToWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

export function* areBytesEqual(first: Uint8Array, second: Uint8Array): IncrementalTask<boolean> {
  if (first.length !== second.length) {
    return false;
  }
  const firstWords = copyToWords(first);
  const secondWords = copyToWords(second);
  for (let startIndex = 0; startIndex < firstWords.length; startIndex += WORDS_PER_STEP) {
    yield startIndex / firstWords.length;
    const endIndex = Math.min(startIndex + WORDS_PER_STEP, firstWords.length);
    for (let index = startIndex; index < endIndex; index++) {
      if (firstWords[index] !== secondWords[index]) {
        return false;
      }
    }
  }
  return true;
}
