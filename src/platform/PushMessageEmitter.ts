import type {
  PushMessage,
  PushMessageListener,
  PushMessageType,
} from './PushService';

/** Implements the subscription contract of `PushService.onMessage`. */
export class PushMessageEmitter {
  private readonly listeners = {
    delivered: new Set<PushMessageListener>(),
    pressed: new Set<PushMessageListener>(),
  };
  private bufferedPress: PushMessage | null = null;

  subscribe(type: PushMessageType, listener: PushMessageListener): () => void {
    this.listeners[type].add(listener);
    if (type === 'pressed' && this.bufferedPress) {
      listener(this.bufferedPress);
      this.bufferedPress = null;
    }
    return () => {
      this.listeners[type].delete(listener);
    };
  }

  async emit(type: PushMessageType, message: PushMessage): Promise<void> {
    const listeners = [...this.listeners[type]];
    if (type === 'pressed' && listeners.length === 0) {
      this.bufferedPress = message;
    }
    await Promise.all(listeners.map(listener => listener(message)));
  }
}
