import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = { name: string; size: number; readBase64: () => Promise<string> };

/** Null if the member chose none. The file is read only on request, so check its size first. */
export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, readBase64: () => file.base64() };
}

/** Hands a file to the member: through the share sheet, or in a browser as a download. */
export async function saveFile(content: { name: string; mimeType: string; text: string }) {
  const file = new File(Paths.cache, content.name);
  file.create({ overwrite: true });
  file.write(content.text);
  await shareAsync(file.uri, { mimeType: content.mimeType });
}
