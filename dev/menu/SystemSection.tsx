import type { FakeServices } from '../fakes/createFakeServices';

export function SystemSection(_props: { fakes: FakeServices; onClose: () => void }): null {
  return null;
}
