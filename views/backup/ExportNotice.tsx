export function ExportNotice(): null {
  return null;
}
