import axios from 'axios';

const toBytes = body => {
  if (typeof body === 'string') {
    return new TextEncoder().encode(body);
  }
  // The in-memory API answers errors with plain objects.
  return body?.byteLength === undefined
    ? toBytes(JSON.stringify(body) ?? '')
    : new Uint8Array(body);
};

/** Saves the body for any HTTP status, and leaves a partial file on failure. */
export const createDownloader = ({ server, writeBytes }) => {
  let midwayGate = Promise.resolve();
  let shouldFailNext = false;

  const transferBody = async ({ url, headers, path, onProgress }, signal) => {
    const shouldFail = shouldFailNext;
    shouldFailNext = false;
    const response = await axios.get(url, {
      adapter: server.httpAdapter,
      headers,
      responseType: 'arraybuffer',
      signal,
      validateStatus: () => true,
    });
    const bytes = toBytes(response.data);
    const writePrefix = byteCount => {
      writeBytes(path, bytes.subarray(0, byteCount));
      onProgress?.(byteCount, bytes.length);
    };

    writePrefix(Math.floor(bytes.length / 2));
    await midwayGate;
    if (shouldFail || signal.aborted) {
      throw new Error(`Download interrupted, url=${url}`);
    }
    writePrefix(bytes.length);
    return { status: response.status };
  };

  return {
    download: request => {
      const controller = new AbortController();
      const result = new Promise((resolve, reject) => {
        controller.signal.addEventListener('abort', () =>
          reject(new Error('canceled')),
        );
        transferBody(request, controller.signal).then(resolve, reject);
      });
      return { result, cancel: () => controller.abort() };
    },

    // Test controls
    /** Pauses downloads at 50% until the returned function is called. */
    holdDownloads: () => {
      let releaseDownloads;
      midwayGate = new Promise(resolve => {
        releaseDownloads = resolve;
      });
      return releaseDownloads;
    },
    failNextDownload: () => {
      shouldFailNext = true;
    },
  };
};
