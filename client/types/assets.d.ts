/** Metro turns an imported asset into a handle. */
declare module "*.wav" {
  const handle: number;
  export default handle;
}

declare module "*.png" {
  const handle: number;
  export default handle;
}
