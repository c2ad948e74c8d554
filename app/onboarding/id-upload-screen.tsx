export function IdUploadScreen() {
  return null;
}
