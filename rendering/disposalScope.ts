interface IDisposable {
  dispose(): void;
}

/** Registers `resource` for disposal at the end of the scope and returns it. */
type TrackResource = <Resource extends IDisposable>(
  resource: Resource,
) => Resource;

/** Disposes every tracked Skia object when `callback` returns or throws. */
export const runInDisposalScope = <Result>(
  callback: (track: TrackResource) => Result,
): Result => {
  'worklet';
  const resources: IDisposable[] = [];
  try {
    return callback(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.reverse().forEach(resource => resource.dispose());
  }
};
