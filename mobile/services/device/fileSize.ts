import { File } from 'expo-file-system';

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}
