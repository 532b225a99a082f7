/**
 * Returns retained megabytes after garbage collection. Skia's heap never shrinks,
 * so its use is its size less the free blocks that can be allocated in it.
 */
export const measureMemory = async ({page, devTools}) => {
  await devTools.send('HeapProfiler.collectGarbage');
  const {usedSize} = await devTools.send('Runtime.getHeapUsage');
  const skiaBytes = await page.evaluate(() => {
    const BLOCK_BYTES = 32_768;
    const {CanvasKit} = window;
    const heapBytes = CanvasKit.HEAPU8.length;
    const blocks = [];
    // The allocator grows the heap only after it has filled every gap.
    do {
      blocks.push(CanvasKit.Malloc(Uint8Array, BLOCK_BYTES));
    } while (blocks.at(-1).byteOffset < heapBytes);
    blocks.forEach(block => CanvasKit.Free(block));
    return heapBytes - blocks.length * BLOCK_BYTES;
  });
  return {jsMegabytes: usedSize / 1e6, skiaMegabytes: skiaBytes / 1e6};
};
