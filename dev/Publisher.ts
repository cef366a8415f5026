/** The `subscribe` method that the fake services share. */
export class Publisher<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  protected publishEvent(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
