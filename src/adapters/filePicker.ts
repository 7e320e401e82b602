import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../services/FilePicker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android labels CSV files inconsistently, so the importer judges by content.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) {
        return null;
      }
      // The asset's own size may be missing. FileSharer.deleteTemporaryFiles removes the copy.
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
  };
}
