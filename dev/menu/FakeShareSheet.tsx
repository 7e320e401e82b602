import type { FakeServices } from '../fakes/createFakeServices';

export function FakeShareSheet(_props: { fakes: FakeServices }): null {
  return null;
}
