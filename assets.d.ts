// Metro resolves an imported asset to a numeric module id.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
