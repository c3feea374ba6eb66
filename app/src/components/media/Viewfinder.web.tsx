/** A browser takes photos through its own file dialog. */
export const Viewfinder = () => null;
