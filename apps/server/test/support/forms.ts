/** A multipart body: text as fields, and bytes as files. */
export function formOf(parts: Record<string, string | Uint8Array>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.set(name, value);
    else form.set(name, new Blob([value as BlobPart]), name);
  }
  return form;
}
