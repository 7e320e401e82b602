// Where Node's Buffer exists, the library takes the global TextDecoder for Node's, but under
// jest-expo it is Expo's. Loading the real library without Buffer selects the phone's code path.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
jest.isolateModules(() => {
  module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
});
globalThis.Buffer = nodeBuffer;
