import type { FakeContext } from '../fakes/createFakeDependencies';

/** Makes the document picker return a copy of `content`. */
export function stubPickedFile(
  context: FakeContext,
  content: Uint8Array | string,
  name = 'backup.zip',
) {
  context.documentPicker.pickDocument = async () => {
    const uri = context.fileSystem.getCacheUri('picked-document');
    context.fileSystem.writeFile(uri, content);
    return { uri, name };
  };
}
