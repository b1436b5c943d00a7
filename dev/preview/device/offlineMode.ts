import {apiUrl} from '../devApi';
import {subscribeToSetting, useDeviceSettings} from './deviceSettings';

function isApiUrl(url: string | URL): boolean {
  const httpUrl = new URL(url, location.href).href.replace(/^ws/, 'http');
  return httpUrl.startsWith(`${apiUrl}/`);
}

/**
 * Calls `disconnect` once the device is offline, unless the returned function
 * is called first.
 */
function disconnectWhenOffline(disconnect: () => void): () => void {
  if (useDeviceSettings.getState().isOffline) {
    const timer = setTimeout(disconnect);
    return () => clearTimeout(timer);
  }
  return subscribeToSetting(settings => settings.isOffline, disconnect);
}

function interceptFetch(): void {
  const fetchOnline = window.fetch;
  window.fetch = async (input, options) => {
    const request = new Request(input, options);
    if (isApiUrl(request.url) && useDeviceSettings.getState().isOffline) {
      throw new TypeError('Network request failed');
    }
    return fetchOnline(request);
  };
}

function interceptXmlHttpRequest(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isApiRequest = false;

    open(method: string, url: string | URL): void {
      this.isApiRequest = isApiUrl(url);
      super.open(method, url);
    }

    send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (this.isApiRequest) {
        const stopWatching = disconnectWhenOffline(() => {
          this.dispatchEvent(new ProgressEvent('error'));
          this.abort();
        });
        this.addEventListener('loadend', stopWatching);
        if (useDeviceSettings.getState().isOffline) {
          return;
        }
      }
      super.send(body);
    }
  };
}

/** A WebSocket whose connection attempt fails without reaching the network. */
class UnreachableWebSocket {
  onerror?: (event: Event) => void;

  constructor() {
    setTimeout(() => this.onerror?.(new Event('error')));
  }

  close(): void {}
}

function interceptWebSocket(): void {
  window.WebSocket = new Proxy(WebSocket, {
    construct(OnlineWebSocket, [url, protocols]) {
      if (isApiUrl(url) && useDeviceSettings.getState().isOffline) {
        return new UnreachableWebSocket();
      }
      const socket = new OnlineWebSocket(url, protocols);
      if (isApiUrl(url)) {
        const stopWatching = disconnectWhenOffline(() => socket.close());
        socket.addEventListener('close', stopWatching);
      }
      return socket;
    },
  });
}

// The browser's own offline mode would also stop the preview from reloading,
// so only traffic to the API is cut.
interceptFetch();
interceptXmlHttpRequest();
interceptWebSocket();
