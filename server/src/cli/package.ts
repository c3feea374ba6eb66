/** What the package supplies to its commands. */
export interface PackageParts {
  assetsDir: string;
  /** Fills the demo server at `url` through the app's own use cases. */
  seedDemo(url: string): Promise<void>;
}
