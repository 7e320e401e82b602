import type { FakeServices } from '../fakes/createFakeServices';

export function BackupSection(_props: { fakes: FakeServices }): null {
  return null;
}
