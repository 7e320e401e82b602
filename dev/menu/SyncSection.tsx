import type { FakeServices } from '../fakes/createFakeServices';

export function SyncSection(_props: { fakes: FakeServices }): null {
  return null;
}
