// A catch-all route stays inside the root layout; +not-found would unmount the stores and the lock.
export { NotFoundScreen as default } from '../shell/NotFoundScreen';
