export { ImportScreen as default } from '../file-import/ImportScreen';
