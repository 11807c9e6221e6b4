import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

export const expoFiles: FileStorage = {
  getUri: (path) => getFile(path).uri,
  readBytes: async (path) => getFile(path).bytes(),
  writeBytes: async (path, bytes) => createEmptyFile(path).write(bytes),
  openWriter: (path) => createEmptyFile(path).open(FileMode.WriteOnly),

  async deletePath(path) {
    // `exists` is false on a File that names a directory, and the reverse.
    const entries = [new Directory(...resolvePath(path)), getFile(path)];
    entries.find((entry) => entry.exists)?.delete();
  },

  async appendToForm(form, fieldName, path, mimeType) {
    const { uri, name } = getFile(path);
    // React Native streams such a part from disk; its Blob rejects typed arrays.
    const part = { uri, name, type: mimeType };
    form.append(fieldName, part as unknown as Blob);
  },

  async pickDocuments(outputDirectory) {
    // No type filter: neither platform has a dependable MIME type for GPX.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return Promise.all(
      (assets ?? []).map(async ({ name, size, uri }, index) => {
        const file = await moveFile(uri, `${outputDirectory}/${index}`);
        return { name, sizeBytes: size ?? file.size, readBytes: () => file.bytes() };
      }),
    );
  },
};

export function getFile(path: string): File {
  return new File(...resolvePath(path));
}

export async function moveFile(sourceUri: string, path: string): Promise<File> {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(file, { overwrite: true });
  return file;
}

function createEmptyFile(path: string): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function resolvePath(path: string): [Directory, ...string[]] {
  const [root, ...segments] = path.split('/').filter(Boolean);
  if (root === 'documents') return [Paths.document, ...segments];
  if (root === 'cache') return [Paths.cache, ...segments];
  throw new Error(`path must start with documents/ or cache/, got ${path}`);
}
