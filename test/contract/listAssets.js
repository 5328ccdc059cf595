export function listAssets(library, options) {
  return library.listAssets({
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

/** Returns the listed ids, sorted. */
export async function listIds(library) {
  return (await listAssets(library)).map(asset => asset.id).sort();
}

/** Adds a photo to the device and returns it as the library lists it. */
export async function addAsset({ device, library }, photoFields) {
  const id = device.addPhoto(photoFields);
  return (await listAssets(library)).find(asset => asset.id === id);
}
