export { DeleteRangeScreen as default } from '../../cleanup/DeleteRangeScreen';
