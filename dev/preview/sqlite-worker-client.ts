import type { SqlConnection } from '@/types/sql-connection';

interface WorkerReply<Result> {
	readonly result: Result;
	readonly errorMessage?: string;
}

let worker: Worker | undefined;

/** Runs one operation of dev/public/sqlite-worker.mjs on the database file `fileName`. */
function callWorker<Result>(
	operation: string,
	fileName: string,
	...operands: unknown[]
): Promise<Result> {
	worker ??= new Worker('/sqlite-worker.mjs', { type: 'module' });
	const { port1, port2 } = new MessageChannel();
	worker.postMessage({ operation, operands: [`/${fileName}`, ...operands] }, [port2]);
	return new Promise((resolve, reject) => {
		port1.onmessage = ({ data }: MessageEvent<WorkerReply<Result>>) => {
			port1.close();
			if (data.errorMessage === undefined) resolve(data.result);
			else reject(new Error(data.errorMessage));
		};
	});
}

/** Opens or creates `fileName` in the browser's private file system. Only one tab can hold it. */
export async function openWasmConnection(fileName: string): Promise<SqlConnection> {
	await callWorker('open', fileName);
	return {
		execute: (sql, parameters = []) => callWorker('execute', fileName, sql, parameters),
		close: () => callWorker('close', fileName),
	};
}

/** Stores `bytes` as `fileName`. Rejects if they lack SQLite's header or page alignment. */
export async function importWasmDatabase(fileName: string, bytes: Uint8Array): Promise<void> {
	await callWorker('import', fileName, bytes);
}

export function exportWasmDatabase(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
	return callWorker('export', fileName);
}

export async function deleteWasmDatabase(fileName: string): Promise<void> {
	await callWorker('delete', fileName);
}
