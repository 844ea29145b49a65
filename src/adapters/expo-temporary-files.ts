import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** The operating system excludes the cache directory from cloud backup. */
export function getTemporaryDirectory(): Directory {
	return new Directory(Paths.cache, 'exports');
}

/**
 * Returns a path for `name` in a new directory of its own, so that a second export of a script
 * cannot overwrite a file that another app is still reading.
 */
export function allocateTemporaryFile(name: string): File {
	const directory = new Directory(getTemporaryDirectory(), randomUUID());
	directory.create({ intermediates: true });
	return new File(directory, name);
}
