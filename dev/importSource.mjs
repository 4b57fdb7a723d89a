import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

/** Imports an app module, whose extensionless imports Node cannot resolve. */
export async function importSource(fileUrl) {
  const { module } = await runnerImport(fileURLToPath(fileUrl));
  return module;
}
