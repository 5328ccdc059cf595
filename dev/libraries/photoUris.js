import { Asset } from 'expo-asset';

const photoModules = require.context('../photos', false, /\.jpg$/);

/** The URL of each file in `dev/photos`, by its name without the extension. */
export const PHOTO_URIS = Object.fromEntries(
  photoModules
    .keys()
    .map(key => [
      key.slice('./'.length, -'.jpg'.length),
      Asset.fromModule(photoModules(key)).uri,
    ]),
);
