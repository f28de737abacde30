import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';

const readBase64 = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',').at(-1) ?? '');
    reader.onerror = () => reject(new Error('The file cannot be read', { cause: reader.error }));
    reader.readAsDataURL(file);
  });

export const pickFile: typeof Phone.pickFile = async (mimeTypes = ['*/*']) => {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, readBase64: () => readBase64(file) } : null;
};

export const saveFile: typeof Phone.saveFile = async ({ name, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari starts reading the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
};
