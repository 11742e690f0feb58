import { FIRESTORE_EMULATOR_URL, HOST, PORTS, PROJECT_ID } from './settings';

/** Deletes every document and Auth user of a project. */
export async function clearEmulators(projectId = PROJECT_ID): Promise<void> {
  const urls = [
    `${FIRESTORE_EMULATOR_URL}/projects/${projectId}/databases/(default)/documents`,
    `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned status ${response.status}`);
    }
  }
}
