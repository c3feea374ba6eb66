export function watchConnection(onChange: () => void): () => void {
  const events = ['online', 'offline', 'visibilitychange'];
  events.forEach(name => window.addEventListener(name, onChange));
  return () =>
    events.forEach(name => window.removeEventListener(name, onChange));
}
