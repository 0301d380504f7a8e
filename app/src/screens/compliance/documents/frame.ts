export interface ViewerFrameProps {
  /** The viewer page on our server. It never sees the token. */
  url: string;
  title: string;
  /** Handed to the page when it says that it is ready. */
  payload: string;
  /** Whatever else the page says. */
  onMessage(message: unknown): void;
}
