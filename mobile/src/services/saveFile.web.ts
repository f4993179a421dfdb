const addresses: string[] = [];

export function saveFile(
  bytes: ArrayBuffer,
  name: string,
  mimeType: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  addresses.push(link.href);
  return Promise.resolve();
}

export function forgetSavedFiles(): void {
  addresses.splice(0).forEach((address) => URL.revokeObjectURL(address));
}
