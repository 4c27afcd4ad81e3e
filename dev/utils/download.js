// Chromium drops downloads beyond 10 a second.
const DOWNLOAD_INTERVAL_MS = 125;

export async function downloadFile(fileName, blob) {
  const url = URL.createObjectURL(blob);
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(url);
}
