import type { FakeServices } from '../fakes/createFakeServices';

export function LocationSection(_props: { fakes: FakeServices }): null {
  return null;
}
