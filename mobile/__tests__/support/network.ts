// React Native's own XMLHttpRequest and FormData, over a stand-in for the native module that sends them.
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

const BOUNDARY = 'test-boundary';

export const network = { isConnected: true };
const pendingRequests = [];
let lastRequestId = 0;

export async function waitForRequests() {
  while (pendingRequests.length > 0) await pendingRequests.pop();
}

export async function sendHttpRequest(url, options = {}, body = undefined) {
  const response = await new Promise((resolve, reject) => {
    request(url, { ...options, agent: false }, resolve)
      .on('error', reject)
      .end(body);
  });
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

function encodePart({ string, uri, headers }) {
  const headerEntries = Array.isArray(headers) ? headers : Object.entries(headers);
  // NetworkingModule.kt fails such a request.
  if (uri && !headerEntries.some(([name]) => name === 'content-type')) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
  const headerLines = headerEntries.map(([name, value]) => `${name}: ${value}\r\n`).join('');
  return [`--${BOUNDARY}\r\n${headerLines}\r\n`, string ?? new File(uri).bytesSync(), '\r\n'];
}

function encodeRequest(headers, { string = '', formData }) {
  if (!formData) return { headers, body: Buffer.from(string) };
  // OkHttp takes the caller's type for the multipart body, and rejects any other kind.
  const contentType = headers['Content-Type'] ?? headers['content-type'] ?? 'multipart/form-data';
  if (!contentType.startsWith('multipart/')) throw new Error(`multipart != ${contentType}`);
  const chunks = [...formData.flatMap(encodePart), `--${BOUNDARY}--\r\n`];
  return {
    headers: { ...headers, 'content-type': `${contentType}; boundary=${BOUNDARY}` },
    body: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))),
  };
}

async function performRequest(requestId, { method, url, data, responseType, ...query }) {
  try {
    // React Native learns the id only after `sendRequest` returns.
    await Promise.resolve();
    if (!network.isConnected) throw new Error('The network is down');
    const { headers, body } = encodeRequest(query.headers, data);
    const response = await sendHttpRequest(
      url,
      { method, headers: { ...headers, 'content-length': body.length } },
      body,
    );
    const content = response.body.toString(responseType === 'base64' ? 'base64' : 'utf8');
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, response.status, response.headers, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, content]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
  } catch (error) {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, error.message]);
  }
}

NativeModules.Networking.sendRequest = Platform.select({
  ios(query, onRequestId) {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    pendingRequests.push(performRequest(lastRequestId, query));
  },
  android(method, url, requestId, headerEntries, data, responseType) {
    const headers = Object.fromEntries(headerEntries);
    pendingRequests.push(performRequest(requestId, { method, url, headers, data, responseType }));
  },
});
Object.assign(globalThis, { XMLHttpRequest, FormData });
