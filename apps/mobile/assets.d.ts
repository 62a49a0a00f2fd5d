declare module "*.css";

declare module "*.wav" {
  const assetId: number;
  export default assetId;
}

// Its own declaration file is empty.
declare module "nativewind/preset" {
  const preset: Partial<import("tailwindcss").Config>;
  export default preset;
}
