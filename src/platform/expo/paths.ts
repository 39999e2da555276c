import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

function validatePath(path: string): void {
  if (path.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path "${path}" must be relative and have no empty, "." or ".." segment`);
  }
}

export function getStoredFile(path: string): File {
  validatePath(path);
  return new File(Paths.document, path);
}

export function getStoredDirectory(path: string): Directory {
  validatePath(path);
  return new Directory(Paths.document, path);
}

export function getUniqueCacheFile(extension: string): File {
  return new File(Paths.cache, `${randomUUID()}.${extension}`);
}
