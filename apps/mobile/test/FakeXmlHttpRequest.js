let reportRequest = () => {};

/** Records what axios hands to React Native's networking, and lets a test answer it. */
export class FakeXmlHttpRequest {
  static waitForRequest() {
    return new Promise((resolve) => {
      reportRequest = resolve;
    });
  }

  headers = {};
  isAborted = false;
  onloadend = null;
  uploadListeners = {};
  upload = {
    addEventListener: (type, listener) => {
      this.uploadListeners[type] = listener;
    },
    removeEventListener: (type) => delete this.uploadListeners[type],
  };

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  send(body) {
    this.body = body;
    reportRequest(this);
  }

  abort() {
    this.isAborted = true;
  }

  respond(status, responseText) {
    Object.assign(this, { status, responseText });
    this.onloadend();
  }
}
