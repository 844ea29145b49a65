// Runs SQLite for the browser preview. dev/metro.config.js copies sqlite-wasm to ./sqlite.
import initializeSqlite from './sqlite/index.mjs';

const poolPromise = initializeSqlite().then((sqlite) =>
	sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 }),
);
const databases = new Map();

const operations = {
	open: (pool, path) => void databases.set(path, new pool.OpfsSAHPoolDb(path)),
	execute: (_pool, path, sql, parameters) =>
		databases.get(path).exec({
			sql,
			bind: parameters.length > 0 ? parameters : undefined,
			returnValue: 'resultRows',
		}),
	close: (_pool, path) => void databases.get(path).close(),
	import: (pool, path, bytes) => pool.importDb(path, bytes),
	export: (pool, path) => pool.exportFile(path),
	delete: (pool, path) => pool.unlink(path),
};

self.onmessage = async ({ data: { operation, operands }, ports: [replyPort] }) => {
	try {
		replyPort.postMessage({
			result: await operations[operation](await poolPromise, ...operands),
		});
	} catch (error) {
		replyPort.postMessage({ errorMessage: error.message });
	}
};
