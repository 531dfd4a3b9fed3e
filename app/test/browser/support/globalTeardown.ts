export default async function stopPreview(): Promise<void> {
  await globalThis.runningPreview.stop();
}
