// Moves files between the fakes and the browser: object URLs, the file chooser and downloads.

import type { FakeFile } from '../fakes/fakePickers';

const objectUrlsByContent = new WeakMap<Uint8Array, string>();

export function createObjectUrl(bytes: Uint8Array): string {
  const url = objectUrlsByContent.get(bytes) ?? URL.createObjectURL(new Blob([bytes as BlobPart]));
  objectUrlsByContent.set(bytes, url);
  return url;
}

export async function chooseFiles(accept: string, multiple: boolean): Promise<FakeFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadFile({ name, bytes }: FakeFile): void {
  Object.assign(document.createElement('a'), {
    href: createObjectUrl(bytes),
    download: name,
  }).click();
}
