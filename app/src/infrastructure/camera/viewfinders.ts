/** Shows the camera, and resolves to the photo's URI in a list, which is empty if the user cancelled. */
type ShowViewfinder = () => Promise<string[]>;

const mounted: ShowViewfinder[] = [];

/** VisionCamera is a view, so screens lend it a place. Returns a function that takes the place back. */
export function lendViewfinder(show: ShowViewfinder): () => void {
  mounted.push(show);
  return () => void mounted.splice(mounted.indexOf(show), 1);
}

/** Uses the place lent last: iOS shows a modal only from the one that is on top. */
export const takePhoto = async () => (await mounted.at(-1)?.()) ?? [];
