/** A browser's tabs share one stored session, and tell each other when they change it. */
export interface OtherTabs {
  tell(): void;
  listen(onChange: () => void): void;
}
