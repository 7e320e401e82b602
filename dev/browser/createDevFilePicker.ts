import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/services/FilePicker';

/** Picks a real file, in a browser or a development build, without expo-file-system. */
export function createDevFilePicker(): FilePicker {
  return {
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (asset === undefined) {
        return null;
      }
      return {
        name: asset.name,
        sizeBytes: asset.size ?? 0,
        readBytes: async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer()),
      };
    },
  };
}
