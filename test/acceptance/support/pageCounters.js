/** Runs in the page before the app, and measures it from outside. */
export const installPageCounters = () => {
  const counters = {reactCommits: 0, storageWrites: 0, drawnFrames: 0};
  window.counters = counters;

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => counters.reactCommits++,
  };

  const {setItem} = Storage.prototype;
  Storage.prototype.setItem = function (...args) {
    counters.storageWrites++;
    setItem.apply(this, args);
  };

  // Drawing a new camera frame uploads it once, so a redraw of the same frame
  // does not count. The app uploads no other RGBA texture.
  const {texSubImage2D} = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.texSubImage2D = function (...args) {
    const [, mipmapLevel, , , , , format] = args;
    if (this.canvas.isConnected && mipmapLevel === 0 && format === this.RGBA) {
      counters.drawnFrames++;
      counters.lastFrameTimeMs = performance.now();
    }
    texSubImage2D.apply(this, args);
  };
};
