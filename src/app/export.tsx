export { ExportScreen as default } from '../import-export/ExportScreen';
