/** Returns `archive` in the form that `pickFiles` takes. */
export function buildZipPayload(archive: Uint8Array) {
  return { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(archive) };
}
