// Metro turns an import of these files into the id of a bundled asset.
declare module '*.db' {
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
