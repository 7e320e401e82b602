export { ConflictsScreen as default } from '../sync/ConflictsScreen';
