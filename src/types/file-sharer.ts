export type ExportFormat = 'txt' | 'pdf';
export type FileFormat = ExportFormat | 'foretold';

/** A file in the app's temporary storage. Two files with the same name have different URIs. */
export interface TemporaryFile {
	readonly uri: string;
	readonly name: string;
}

/** TrueType files encoded as Base64. */
export interface PrintFonts {
	readonly title: string;
	readonly body: string;
}

/** Creates temporary files and hands them to other apps. */
export interface FileSharer {
	/** Creates an empty file. */
	createFile(name: string): Promise<TemporaryFile>;
	/** Appends `text` as UTF-8. */
	appendText(file: TemporaryFile, text: string): Promise<void>;
	loadPrintFonts(): Promise<PrintFonts>;
	/** Renders `html` on A4 pages into a new file. May never settle, so callers set a timeout. */
	printPdf(name: string, html: string): Promise<TemporaryFile>;
	/** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
	shareFile(file: TemporaryFile, format: FileFormat): Promise<void>;
	deleteFile(file: TemporaryFile): Promise<void>;
	deleteAllFiles(): Promise<void>;
	/** Explains a failed write, since native error messages are localized or omit the cause. */
	isDiskFull(): boolean;
}
