export { DeleteEverythingScreen as default } from '../../cleanup/DeleteEverythingScreen';
