/** The part of expo-file-system that the adapters use, over a map from URI to text. */
export const storage = new Map();

export const FileMode = { Append: 'wa' };
export const Paths = { cache: 'file:///cache', availableDiskSpace: Infinity };

function joinUri(parts) {
	return parts.map((part) => part.uri ?? part).join('/');
}

export class Directory {
	constructor(...parts) {
		this.uri = joinUri(parts);
	}

	listFileUris() {
		return [...storage.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
	}

	get exists() {
		return this.listFileUris().length > 0;
	}

	create() {}

	delete() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`);
		for (const uri of this.listFileUris()) storage.delete(uri);
	}
}

export class File {
	constructor(...parts) {
		this.uri = joinUri(parts);
	}

	get parentDirectory() {
		return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
	}

	get size() {
		return Buffer.byteLength(storage.get(this.uri));
	}

	create() {
		storage.set(this.uri, '');
	}

	open(mode) {
		if (mode !== FileMode.Append) this.create();
		return {
			writeBytes: (bytes) =>
				storage.set(this.uri, storage.get(this.uri) + Buffer.from(bytes)),
			close() {},
		};
	}

	async base64() {
		return btoa(storage.get(this.uri));
	}

	async copy(destination) {
		storage.set(destination.uri, storage.get(this.uri));
	}

	async move(destination) {
		await this.copy(destination);
		storage.delete(this.uri);
	}
}
