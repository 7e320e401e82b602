export { DuplicatesScreen as default } from '../../cleanup/DuplicatesScreen';
