export { createFakeFilePicker as createDevFilePicker } from '../fakes/FakeFilePicker';
