import { Publisher } from './Publisher';
import type { Network } from '../src/services/Network';

export class FakeNetwork extends Publisher<boolean> implements Network {
  private isOnline = true;

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.publishEvent(isOnline);
  }
}
