import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` only locates the file in the app package. */
export async function readDeviceAsset(assetId: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri).bytes();
}
