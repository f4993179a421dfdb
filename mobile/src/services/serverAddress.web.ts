/** The server that served the page. */
export function serverAddress(): string {
  return window.location.origin;
}
