export function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return Promise.resolve();
}
