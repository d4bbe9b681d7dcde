import { Directory, File, Paths } from 'expo-file-system';
import type { PlatformAdapters } from '../PlatformAdapters';

const DIRECTORY_NAME = 'temporary-files';

export const nativeTemporaryFiles: Pick<PlatformAdapters, 'createTemporaryFile' | 'deleteTemporaryFiles'> = {
  createTemporaryFile(content, metadata) {
    const file = new File(Paths.cache, DIRECTORY_NAME, metadata.name);
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    return { ...metadata, uri: file.uri };
  },
  deleteTemporaryFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
