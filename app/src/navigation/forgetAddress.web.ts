/** So that whoever signs in next starts on their own first tab. */
export const forgetAddress = () => window.history.replaceState(null, '', '/');
