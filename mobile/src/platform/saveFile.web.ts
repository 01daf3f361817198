export async function saveFile(
  name: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType = 'text/csv',
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
