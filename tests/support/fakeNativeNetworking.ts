// Replaces two globals with fakes of React Native's. Import it before axios, which looks for them
// when it loads.

/** Keeps a `{ uri }` value as an object, where the DOM's FormData would convert it to a string. */
class FakeFormData {
  parts = [];

  append(fieldName, value) {
    this.parts.push(
      typeof value === 'string' ? { fieldName, string: value } : { fieldName, ...value },
    );
  }

  getParts() {
    return this.parts;
  }
}

/** Receives what React Native would pass to native code, and returns the response body. */
export const sendNativeRequest = jest.fn();

class FakeXMLHttpRequest {
  headers = {};
  onloadend = null;

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  send(form) {
    const body = sendNativeRequest({
      url: this.url,
      headers: this.headers,
      parts: form.getParts(),
    });
    this.status = 200;
    this.responseText = JSON.stringify(body);
    this.onloadend();
  }
}

Object.assign(globalThis, { FormData: FakeFormData, XMLHttpRequest: FakeXMLHttpRequest });
